import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import type {PreviewPhone} from './previewPhone';
import {field, openFromMore, openTab, part, shown, tap} from './steps';

export const PASSWORD = 'four random words here';

export const memberOn = (phone: PreviewPhone) =>
  phone.withServices(({family}) => family.state.getState().household!.me);

export const memberCard = (phone: PreviewPhone, name: string) =>
  part(phone, 'member').filter({
    has: phone.app.getByText(new RegExp(`^${name}( \\(you\\))?$`)),
  });

export const radio = ({app}: PreviewPhone, name: string) =>
  app.getByRole('radio', {name: new RegExp(`^${name}`)});

export const tapInSheet = ({app}: PreviewPhone, name: string | RegExp) =>
  app.getByRole('dialog').getByRole('button', {name, exact: true}).click();

export async function openMember(phone: PreviewPhone, name: string) {
  await openTab(phone, 'Family');
  await memberCard(phone, name).click();
}

export async function openAlert(phone: PreviewPhone, headline: string) {
  await openTab(phone, 'Inbox');
  await part(phone, 'alert').filter({hasText: headline}).click();
}

export const shownCode = async (admin: PreviewPhone) =>
  (await part(admin, 'invite-code').textContent()) ?? '';

/** Leaves the admin on Invite, and resolves to the code. */
export async function invite(admin: PreviewPhone) {
  await openTab(admin, 'Family');
  await tap(admin, 'Invite');
  return shownCode(admin);
}

/** From a fresh install to pressing "Join family". */
export async function join(phone: PreviewPhone, code: string, name: string) {
  await tap(phone, 'Sign in');
  await tap(phone, /^Join a family/);
  await field(phone, 'Invite code').fill(code);
  await field(phone, 'Your name').fill(name);
  await tap(phone, 'Join family');
}

/** Both phones are on Link phones, and both leave it. */
export async function compareDigits(one: PreviewPhone, other: PreviewPhone) {
  await expect(part(one, 'digits')).toHaveText(/^\d{6}$/);
  await expect(part(other, 'digits')).toHaveText(
    (await part(one, 'digits').textContent())!,
  );
  await tap(one, 'They match');
  await tap(other, 'They match');
  for (const phone of [one, other]) {
    await expect(shown(phone, 'The phones are linked')).toBeVisible();
    await tap(phone, 'Continue');
  }
}

/** Leaves the phone on Settings, and resolves to the email. */
export async function addEmail(phone: PreviewPhone) {
  const email = `${randomUUID()}@example.com`;
  await openFromMore(phone, 'Settings');
  await tap(phone, /^Account/);
  await field(phone, 'Email').fill(email);
  await field(phone, 'Password').fill(PASSWORD);
  await tap(phone, 'Add email');
  await expect(shown(phone, /^You can get back in$/)).toBeVisible();
  await tap(phone, 'Back');
  return email;
}

export async function signInAgain(phone: PreviewPhone, email: string) {
  await tap(phone, 'I already have an account');
  await field(phone, 'Email').fill(email);
  await field(phone, 'Password').fill(PASSWORD);
  await tap(phone, 'Sign in');
}
