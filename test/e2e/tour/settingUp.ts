import {expect} from '@playwright/test';
import {radio, shownCode} from '../support/familySteps';
import type {PreviewPhone} from '../support/previewPhone';
import {field, part, tap} from '../support/steps';
import {guide, type Tour} from './guide';

async function allowEverything({t}: Tour, phone: PreviewPhone) {
  await expect(part(phone, 'consent')).toBeVisible();
  const steps = await phone.app.getByTestId(/^step-/).count();
  for (let step = 1; step <= steps; step++) {
    await expect(part(phone, 'consent')).toContainText(
      t('coverage.stepCount', {step, steps}),
    );
    await tap(phone, t('coverage.turnOn'));
    await phone.answerPrompt('Allow');
  }
  await tap(phone, t('coverage.finish'));
}

async function confirmDigits(tour: Tour, joiner: PreviewPhone) {
  const {t, organiser} = tour;
  await tap(organiser, t('linking.compare.match'));
  await tap(joiner, t('linking.compare.match'));
  await tap(organiser, t('common.continue'));
  await tap(joiner, t('common.continue'));
}

export async function foundTheFamily(tour: Tour) {
  const {t, organiser, names} = tour;
  const {press, see, seeSheet, back, tab} = guide(tour, organiser);
  await see('Welcome', t('onboarding.welcome.title'));
  await press(t('onboarding.welcome.haveAccount'));
  await see('SignIn', t('onboarding.signIn.title'));
  await back();
  await press(t('onboarding.welcome.signIn'));
  await see('CreateOrJoin', t('onboarding.choose.intro'));

  await press(t('onboarding.choose.CreateFamily.title'));
  await field(organiser, t('onboarding.create.name')).fill(names.family);
  await press(t('onboarding.create.submit'));
  await see('CreateFamily', t('common.field.required'));
  await back();
  await see('CreateFamily: leaving', t('common.discard.title'));
  await press(t('common.discard.cancel'));
  await field(organiser, t('onboarding.person.name')).fill(names.organiser);
  await field(organiser, t('onboarding.person.number')).fill('202 555 0131');
  await press(t('onboarding.create.submit'));
  await see('Setup', part(organiser, 'consent'));

  await press(t('coverage.later'));
  await see('Home: protection off', t('home.status.off.title'));
  await press(t('home.fix'));
  await see('Permissions', part(organiser, 'consent'));
  await press(t('coverage.step.notify.title'));
  await see('Permissions: consent', t('coverage.step.notify.purpose'));
  await press(t('coverage.turnOn'));
  await organiser.answerPrompt('Allow');
  await back();
  await tab('Inbox');
  await see('Inbox: empty', t('inbox.empty.adult.title'));
  await tab('More');
  await see('More', t('home.more.toFix'));
  await press(t('home.more.Plan.title'));
  await see('Plan', t('plan.adds'));
  await back();
  await press(t('home.more.Settings.title'));
  await seeSheet('Settings: deletion', t('settings.deletion.action'));
  await back();
}

export async function addTheGrandparent(tour: Tour) {
  const {t, organiser, grandparent, names} = tour;
  const [admin, joiner] = [guide(tour, organiser), guide(tour, grandparent)];
  await admin.tab('Family');
  await admin.press(t('family.invite.title'));
  await admin.see('Invite', part(organiser, 'invite-code'));

  await joiner.press(t('onboarding.welcome.signIn'));
  await joiner.press(t('onboarding.choose.JoinFamily.title'));
  await field(grandparent, t('linking.join.code')).fill(
    await shownCode(organiser),
  );
  await field(grandparent, t('onboarding.person.name')).fill(names.grandparent);
  await field(grandparent, t('onboarding.person.number')).fill('202 555 0132');
  await joiner.see('JoinFamily', t('linking.join.whoSees'));
  await joiner.press(t('linking.join.submit'));
  await admin.see('LinkPhone', part(organiser, 'digits'));
  await confirmDigits(tour, grandparent);
  await allowEverything(tour, grandparent);
}

export async function addTheChild(tour: Tour) {
  const {t, organiser, child, names} = tour;
  const [admin, joiner] = [guide(tour, organiser), guide(tour, child)];
  await admin.press(t('family.invite.title'));
  await joiner.press(t('onboarding.welcome.signIn'));
  await joiner.press(t('onboarding.choose.JoinFamily.title'));
  await field(child, t('linking.join.code')).fill(await shownCode(organiser));
  await field(child, t('onboarding.person.name')).fill(names.child);
  await joiner.press(t('linking.join.submit'));
  await joiner.see('JoinFamily: upgrade', t('plan.sheetTitle'));
  await joiner.press(t('plan.upgrade'));

  await expect(part(organiser, 'digits')).toBeVisible();
  await radio(organiser, t('family.mode.kid.name')).click();
  await admin.see('LinkPhone: trusted number', t('family.trusted.add'));
  await admin.press(t('family.trusted.relative', {name: names.organiser}));
  await expect(radio(organiser, t('family.mode.kid.name'))).toBeChecked();
  await confirmDigits(tour, child);
  await allowEverything(tour, child);
}
