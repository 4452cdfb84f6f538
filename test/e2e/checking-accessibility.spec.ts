import {SAMPLE_TEXTS, SCAM_NUMBER} from '../../dev/samples/records';
import {expectUsable} from './support/expectUsable';
import {expect, test} from './support/fixtures';
import {
  allowEverything,
  button,
  createFamily,
  openFromMore,
  part,
  scamCheck,
  tap,
} from './support/steps';

const LOOKS = [
  {colorScheme: 'light', width: 430, textScale: 1},
  {colorScheme: 'dark', width: 320, textScale: 2},
] as const;

for (const {colorScheme, width, textScale} of LOOKS) {
  test(`the checking screens are usable in ${colorScheme}, ${width} wide, with text at ${textScale * 100}%`, async ({
    stage,
    page,
  }) => {
    await page.emulateMedia({colorScheme, reducedMotion: 'reduce'});
    const [phone] = await stage.open({width, textScale});
    await expect(button(phone, 'Sign in')).toBeVisible();
    await expectUsable(phone, 'Welcome');
    await createFamily(phone);
    await expectUsable(phone, 'Setting up');
    await allowEverything(phone);
    await phone.ring(SCAM_NUMBER);
    await expectUsable(phone, 'Home');

    await expect(
      await scamCheck(phone, SAMPLE_TEXTS.impersonation),
    ).toBeVisible();
    await expectUsable(phone, 'Scam Check');
    await tap(phone, 'Mark safe');
    await expectUsable(phone, 'A sheet');
    await tap(phone, 'Cancel');

    for (const screen of ['Blocklist', 'Plan', 'Permissions']) {
      await openFromMore(phone, screen);
      await expectUsable(phone, screen);
      await tap(phone, 'Back');
    }
    await expectUsable(phone, 'More');
    await openFromMore(phone, 'Activity');
    await expectUsable(phone, 'Activity');
    await part(phone, 'event').last().click();
    await expectUsable(phone, 'Event detail');
  });
}
