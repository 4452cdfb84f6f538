import {randomUUID} from 'node:crypto';
import {SAMPLE_TEXTS} from '../../../dev/samples/records';
import {radio} from '../support/familySteps';
import {field, part, tap} from '../support/steps';
import {guide, type Tour} from './guide';

export async function checkAText(tour: Tour) {
  const {t, grandparent} = tour;
  const {press, see, seeSheet, back, tab} = guide(tour, grandparent);
  await see('Home', t('home.channels'));
  await tab('Check');
  await see('Check', t('check.intro.title'));
  await field(grandparent, t('check.label')).fill(SAMPLE_TEXTS.impersonation);
  await tap(grandparent, t('check.submit'));
  await press(t('check.share.toFamily'));
  await press(t('check.block'));
  await see('Check: verdict', t('check.reply.new.title'));
  await seeSheet('Check: marking safe', t('check.markSafe'));
  await press(t('tips.fitting'));
  await see('Tip', part(grandparent, 'tip'));
  await back();
  await press(t('home.more.AlreadyPaid.title'));
  await see('AlreadyPaid', t('tips.paid.calm'));
  await back();

  await tab('More');
  await press(t('home.more.Activity.title'));
  await see('Activity', part(grandparent, 'event'));
  await part(grandparent, 'event').click();
  await see('EventDetail', part(grandparent, 'verdict'));
  await back();
  await back();
  await press(t('home.more.Blocklist.title'));
  await see('Blocklist', part(grandparent, 'list-entry'));
  await seeSheet('Blocklist: adding', t('blocklist.add.title'));
  await back();
  await press(t('home.more.Tips.title'));
  await see('Tips', part(grandparent, 'tip'));
  await back();
}

export async function askForHelp(tour: Tour) {
  const {t, child} = tour;
  const {press, see, tab} = guide(tour, child);
  await press(t('home.kid.ask'));
  await see('Home: a child', t('check.reply.new.title'));
  await tab('Inbox');
  await see('Inbox: a child', part(child, 'alert'));
  await tab('KidTips');
  await see('KidTips', part(child, 'tip'));
  await tab('More');
  await press(t('home.more.Settings.title'));
  await see('Settings: a child', t('settings.kid.title'));
}

export async function lookAfterTheFamily(tour: Tour) {
  const {t, organiser, names, note} = tour;
  const {press, see, seeSheet, back, tab} = guide(tour, organiser);
  const name = names.grandparent;
  await tab('Home');
  await see(
    'Home: relatives in need',
    t('alertNotices.other.help', {name: names.child}),
  );
  await press(t('alertNotices.other.question', {name}));
  await see('AlertDetail', part(organiser, 'evidence'));
  await press(t('inbox.answer.open', {name}));
  await radio(organiser, t('inbox.answer.scam')).click();
  await field(organiser, t('inbox.resolve.note')).fill(note);
  await see('AlertDetail: answering', t('inbox.answer.submit'));
  await press(t('inbox.answer.submit'));
  await organiser.app.getByRole('dialog').waitFor({state: 'hidden'});
  await see('AlertDetail: resolved', note);
  await seeSheet('AlertDetail: blocking', t('inbox.block.action'));
  await back();
  await tab('Inbox');
  await see('Inbox', note);

  await tab('Family');
  await see('Family', names.family);
  await seeSheet('Family: limits', t('family.limits.title'));
  await press(names.child);
  await see('MemberSettings: a child', t('family.trusted.title'));
  await radio(organiser, t('family.mode.full.name')).click();
  await see('MemberSettings: ending Kid mode', t('family.mode.leaveKid.yes'));
  await press(t('common.cancel'));
  await back();
  await press(name);
  await see('MemberSettings', t('family.member.section'));
  await seeSheet(
    'MemberSettings: new admin',
    t('family.transfer.action', {name}),
  );
  await seeSheet('MemberSettings: removing a phone', t('family.phone.remove'));
  await seeSheet('MemberSettings: removing', t('family.remove.action'));
  await back();
  await press(t('family.you', {name: names.organiser}));
  await seeSheet('MemberSettings: starting afresh', t('linking.afresh.action'));
}

export async function moveToANewPhone(tour: Tour) {
  const {t, grandparent, model, names} = tour;
  const {press, see, seeSheet, back, tab} = guide(tour, grandparent);
  const email = `${randomUUID()}@example.com`;
  async function fillAccount() {
    await field(grandparent, t('common.email')).fill(email);
    await field(grandparent, t('common.password')).fill('four random words');
  }

  await tab('Home');
  await see(
    'Home: an answer',
    t('alertNotices.answer.none', {name: names.organiser}),
  );
  await tab('More');
  await press(t('home.more.Settings.title'));
  await see('Settings', t('settings.you'));
  await seeSheet('Settings: own number', t('settings.number.title'));
  await seeSheet('Settings: signing out', t('settings.signOut.action'));
  await grandparent.app.getByRole('switch').first().click();
  await see('Settings: muting', t('settings.notifications.mute.title'));
  await press(t('common.cancel'));
  await press(t('settings.region.title'));
  await see('Region', t('settings.region.hint'));
  await back();
  await press(t('settings.account.title'));
  await see('Account', t('settings.account.onlyHere'));
  await fillAccount();
  await press(t('settings.account.submit'));
  await see('Account: with an email', t('settings.account.safe'));

  await grandparent.replaceWith(model);
  await press(t('onboarding.welcome.haveAccount'));
  await fillAccount();
  await press(t('onboarding.signIn.submit'));
  await see('ThisPhone', t('linking.thisPhone.add'));
}
