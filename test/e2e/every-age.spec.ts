import {MAX_NOTE_LENGTH} from '@kithbell/contract/alerts';
import {createI18n} from '../../src/shared/i18n/createI18n';
import {expectUsable} from './support/expectUsable';
import {expect, test} from './support/fixtures';
import {createFamily, part} from './support/steps';
import type {Route} from './tour/guide';
import {takeTour} from './tour/takeTour';

/** The type check asks for a new route here, and the test then asks for it in the tour. */
const EVERY_ROUTE: Record<Route, true> = {
  Welcome: true,
  SignIn: true,
  CreateOrJoin: true,
  CreateFamily: true,
  JoinFamily: true,
  ThisPhone: true,
  Setup: true,
  Home: true,
  Check: true,
  Inbox: true,
  Family: true,
  KidTips: true,
  More: true,
  Permissions: true,
  Activity: true,
  EventDetail: true,
  Blocklist: true,
  LinkPhone: true,
  Invite: true,
  MemberSettings: true,
  AlertDetail: true,
  Plan: true,
  Tips: true,
  Tip: true,
  AlreadyPaid: true,
  Settings: true,
  Region: true,
  Account: true,
};

const LOOKS = [
  {
    model: 'New iPhone',
    language: 'en',
    width: 430,
    textScale: 1,
    colorScheme: 'light',
    reducedMotion: 'no-preference',
  },
  {
    model: 'New Android',
    language: 'es',
    width: 320,
    textScale: 2,
    colorScheme: 'dark',
    reducedMotion: 'reduce',
  },
] as const;

// As long as the forms allow, with markup that must stay text.
const names = {
  family: '<b>Los Fernández</b> de {{count}} Arriba',
  organiser: 'María de los Ángeles Fernández Gutiérrez',
  grandparent: '<b>Abuelo</b> {{count}} $t(common.close)',
  child: 'Maximiliano Bartolomé Fernández Iturbide',
};
const note = '<b>No</b> {{name}} $t(common.back) '.padEnd(
  MAX_NOTE_LENGTH,
  '¡Ya voy!',
);

for (const {model, language, width, textScale, ...media} of LOOKS) {
  test(`every route is usable: ${language}, ${media.colorScheme}, ${width} wide, text at ${textScale * 100}%`, async ({
    stage,
    page,
  }) => {
    test.slow();
    await page.emulateMedia(media);
    const [organiser, grandparent, child] = await stage.open({
      phones: 3,
      width,
      textScale,
      locale: `${language}-US`,
    });
    const visited: Record<string, true> = {};
    await takeTour({
      t: createI18n(language).t,
      organiser,
      grandparent,
      child,
      names,
      note,
      model,
      async inspect(phone, stop) {
        await expectUsable(phone, stop);
        visited[stop.replace(/:.*/, '')] = true;
      },
    });
    expect(visited).toEqual(EVERY_ROUTE);
  });
}

test('an open sheet follows the phone into dark mode', async ({
  stage,
  page,
}) => {
  const [phone] = await stage.open();
  await createFamily(phone);
  await part(phone, 'step-sms').click();
  await page.emulateMedia({colorScheme: 'dark'});
  await expect(phone.app.getByRole('dialog').getByRole('heading')).toHaveCSS(
    'color',
    'rgb(247, 246, 255)',
  );
});
