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

export const usabilityFaults = async (phone: PreviewPhone) => [
  ...(await phone.accessibilityFaults()),
  ...(await phone.app.locator('body').evaluate(layoutFaults)),
];

/** The screen that is showing passes axe, fits the phone's width and has thumb-sized controls. */
export const expectUsable = (phone: PreviewPhone, screen: string) =>
  expect.poll(() => usabilityFaults(phone), screen).toEqual([]);
