import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';
import type {Services} from '../../../src/services/Services';

export type PreviewPhone = ReturnType<typeof previewPhone>;

/** One phone of the preview: `app` is its screen, and the rest works the panel beside it. */
export function previewPhone(page: Page, index: number) {
  const frame = page.getByTitle(`Phone ${index + 1}`);
  const app = frame.contentFrame();
  const panel = page.getByRole('complementary', {
    name: `Outside Phone ${index + 1}`,
  });
  const press = (name: string) =>
    panel.getByRole('button', {name, exact: true}).click();
  const sender = panel.getByLabel('Number or sender');

  /** Resolves to the panel's sentence about what happened. */
  async function outcomeOf(button: string) {
    await press(button);
    await expect(panel.locator('output')).not.toBeEmpty();
    return panel.locator('output').innerText();
  }

  /** Runs `work` in the browser on the phone's services, for setting a scene. */
  async function withServices<Result, Argument = undefined>(
    work: (services: Services, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const services = await page.evaluateHandle(
      at => window.kithbellStage.slots[at]!.services(),
      index,
    );
    return services.evaluate(work as never, argument);
  }

  const opened = () => withServices(() => undefined);
  const showSystemSettings = () =>
    panel
      .locator('details')
      .evaluate(details => details.setAttribute('open', ''));

  return {
    frame,
    app,
    panel,
    withServices,
    notifications: panel.getByRole('listitem'),
    clipboard: panel.getByLabel('Clipboard'),
    /** The last thing shared, dialled or opened. */
    handoff: panel.locator('.handoff'),
    async ring(from: string) {
      await sender.fill(from);
      return outcomeOf('Ring');
    },
    async callOut(number: string) {
      await sender.fill(number);
      return outcomeOf('Call out');
    },
    async text(from: string, message: string) {
      await sender.fill(from);
      await panel.getByLabel('Text message').fill(message);
      return outcomeOf('Send text');
    },
    async shareToApp(message: string) {
      await panel.getByLabel('Text message').fill(message);
      return outcomeOf('Share to app');
    },
    /** Also takes a kithbell:// link. */
    async openPage(address: string) {
      await panel.getByLabel('Page address').fill(address);
      return outcomeOf('Open page');
    },
    /** "Allow", "Deny" or a contact's name. */
    answerPrompt: press,
    setAirplaneMode: (on: boolean) =>
      panel.getByLabel('Airplane mode').setChecked(on),
    async setPermission(name: string, granted: boolean) {
      await showSystemSettings();
      await panel.getByRole('checkbox', {name}).setChecked(granted);
    },
    async restart() {
      await press('Restart');
      await opened();
    },
    async replaceWith(phone: 'New Android' | 'New iPhone') {
      await showSystemSettings();
      await press(phone);
      await opened();
    },
    /** axe's serious and critical findings on the screen that is showing. */
    async accessibilityFaults() {
      const inside = page.frame(String(index))!;
      if (!(await inside.evaluate(() => 'axe' in window))) {
        await inside.evaluate(axe.source);
      }
      const {violations} = await inside.evaluate<axe.AxeResults>(
        "axe.run({resultTypes: ['violations']})",
      );
      return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
    },
  };
}
