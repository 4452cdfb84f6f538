import {expect} from '@playwright/test';
import type {PreviewPhone} from './previewPhone';

export const button = ({app}: PreviewPhone, name: string | RegExp) =>
  app.getByRole('button', {name, exact: true});

export const field = ({app}: PreviewPhone, name: string) =>
  app.getByLabel(name, {exact: true}).filter({visible: true});

/** Screens further back stay in the page, hidden, so only what shows counts. */
export const shown = ({app}: PreviewPhone, text: string | RegExp) =>
  app.getByText(text).filter({visible: true});

export const part = ({app}: PreviewPhone, testId: string) =>
  app.getByTestId(testId).filter({visible: true});

export const tap = (phone: PreviewPhone, name: string | RegExp) =>
  button(phone, name).click();

export const openTab = ({app}: PreviewPhone, name: string) =>
  app.getByRole('tab', {name}).click();

export async function openFromMore(phone: PreviewPhone, row: string) {
  await openTab(phone, 'More');
  await tap(phone, new RegExp(`^${row}`));
}

/** From a fresh install to the Permissions steps. */
export async function createFamily(
  phone: PreviewPhone,
  {family = 'Home', name = 'Mom', number = ''} = {},
) {
  await tap(phone, 'Sign in');
  await tap(phone, /^Create a family/);
  await field(phone, 'Family name').fill(family);
  await field(phone, 'Your name').fill(name);
  await field(phone, 'Your phone number (optional)').fill(number);
  await tap(phone, 'Create family');
  await expect(part(phone, 'consent')).toBeVisible();
}

/** From an Android phone's Permissions steps to Home. */
export async function allowEverything(phone: PreviewPhone) {
  for (let step = 1; step <= 7; step++) {
    await expect(part(phone, 'consent')).toContainText(`Step ${step} of 7`);
    await tap(phone, 'Turn on');
    await phone.answerPrompt('Allow');
  }
  await tap(phone, 'Go to Home');
}

/** Resolves to the verdict card. */
export async function scamCheck(phone: PreviewPhone, typed: string) {
  await openTab(phone, 'Check');
  await field(phone, 'Number, link or message').fill(typed);
  await tap(phone, 'Check');
  return part(phone, 'verdict');
}
