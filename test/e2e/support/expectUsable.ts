import {expect} from '@playwright/test';
import type {PreviewPhone} from './previewPhone';

function layoutFaults(body: HTMLElement) {
  const CONTROLS =
    'button, input, textarea, [role=tab], [role=radio], [role=switch], [role=checkbox]';
  return [...body.querySelectorAll<HTMLElement>(`[dir=auto], ${CONTROLS}`)]
    .filter(element => element.checkVisibility())
    .flatMap(element => {
      const {left, right, width, height} = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.innerText;
      if (left < -1 || right > body.clientWidth + 1) {
        return `off the screen: ${name}`;
      }
      if (
        !element.matches(CONTROLS) &&
        element.scrollWidth > element.clientWidth + 1
      ) {
        return `wider than its box: ${name}`;
      }
      const small = Math.round(Math.min(width, height)) < 48;
      return small && element.matches(CONTROLS)
        ? `under 48 points: ${name}`
        : [];
    });
}

/** Words that the browser had to split over two lines. Addresses and the like may split. */
function brokenWords(body: HTMLElement) {
  const broken: string[] = [];
  const texts = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    for (const word of text.textContent!.matchAll(
      /(?<=^|\s)[¿¡]?\p{L}+[.,:?!]?(?=\s|$)/gu,
    )) {
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      if (range.getClientRects().length > 1) {
        broken.push(`split over two lines: ${word[0]}`);
      }
    }
  }
  return broken;
}

const usabilityFaults = async (phone: PreviewPhone) => [
  ...(await phone.accessibilityFaults()),
  ...(await phone.app.locator('body').evaluate(layoutFaults)),
  ...(await phone.app.locator('body').evaluate(brokenWords)),
];

/** The screen that is showing passes axe, fits the phone's width and has thumb-sized controls. */
export const expectUsable = (phone: PreviewPhone, screen: string) =>
  expect.poll(() => usabilityFaults(phone), screen).toEqual([]);
