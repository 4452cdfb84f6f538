import {test as base, expect, type Page} from '@playwright/test';
import type {ServerContext} from '../../../functions/src/core/types';
import {openAdminContext} from '../../emulator/adminContext';
import {chosenPorts} from '../../emulator/ports';
import {previewPhone} from './previewPhone';

export {expect};

interface StageOptions {
  phones?: 1 | 2 | 3;
  /** Sets up a linked premium family: Mom, then Grandpa, then Junior in Kid mode. */
  ready?: boolean;
  width?: number;
  height?: number;
  textScale?: number;
  locale?: string;
}

// Chromium's own line for a refused or cut-off request, and Firestore's for being offline.
const NOT_OURS = /Failed to load resource|@firebase\/firestore/;

function previewStage(page: Page) {
  return {
    async open({ready, phones = 1, ...look}: StageOptions = {}) {
      const query = Object.entries({phones, ...look}).map(pair =>
        pair.join('='),
      );
      await page.goto(`/?${query.join('&')}`);
      // The page's script awaits before it builds the stage, so it outlasts the load event.
      await page.getByTitle('Phone 1').waitFor();
      if (ready) {
        await page.getByRole('button', {name: 'Load a ready family'}).click();
        await expect(page.getByText('The family is ready')).toBeVisible({
          timeout: 90_000,
        });
      }
      return [
        previewPhone(page, 0),
        previewPhone(page, 1),
        previewPhone(page, 2),
      ] as const;
    },
    setPurchase: (label: 'Succeeds' | 'Fails' | 'Is cancelled') =>
      page.getByLabel('Purchase').selectOption({label}),
  };
}

export const test = base.extend<
  {stage: ReturnType<typeof previewStage>},
  {server: ServerContext}
>({
  async stage({page}, provide) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !NOT_OURS.test(message.text())) {
        errors.push(message.text());
      }
    });
    await provide(previewStage(page));
    expect(errors, 'errors in the console').toEqual([]);
  },
  server: [
    async ({}, provide) => {
      const context = openAdminContext(chosenPorts());
      await provide(context);
      await context.close();
    },
    {scope: 'worker'},
  ],
});
