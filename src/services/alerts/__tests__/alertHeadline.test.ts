import {HEALTH_ALERT_KINDS, PHONE_ALERT_KINDS} from '@kithbell/contract/alerts';
import type {Member} from '@kithbell/contract/family';
import {CHANNELS} from '@kithbell/contract/vocabulary';
import {createI18n} from '../../../shared/i18n/createI18n';
import {alertHeadline} from '../alertHeadline';

const member = (id: string, displayName: string) =>
  ({id, displayName}) as Member;
const me = member('me', 'Ana');
const people = {me, members: [me, member('dad', 'Dad')]};

const everyAlert = [...PHONE_ALERT_KINDS, ...HEALTH_ALERT_KINDS].flatMap(kind =>
  CHANNELS.flatMap(channel =>
    (['allowed', 'warned', 'blocked', null] as const).map(action => ({
      kind,
      channel,
      details: action && {
        action,
        sender: null,
        target: null,
        domains: [],
        reasons: [],
      },
    })),
  ),
);

describe('an alert’s headline', () => {
  it.each([
    ['en', /blocked|was stopped/],
    ['es', /bloqueó|Se detuvo/],
  ] as const)(
    'in %s names the member, and claims a block only when there was one',
    (language, block) => {
      const {t} = createI18n(language);
      for (const alert of everyAlert) {
        const others = alertHeadline(t, {...alert, memberId: 'dad'}, people);
        const own = alertHeadline(t, {...alert, memberId: 'me'}, people);
        expect(others).toContain('Dad');
        expect(own).not.toMatch(/Ana|alertNotices/);
        expect(
          block.test(others + own) && alert.details?.action !== 'blocked',
        ).toBe(false);
      }
    },
  );

  it('keeps a name as text, and does without one that is unknown', () => {
    const {t} = createI18n('en');
    const help = {kind: 'help', channel: 'manual', details: null} as const;
    const name = '<b>$t(common.add) {{name}}';
    expect(
      alertHeadline(
        t,
        {...help, memberId: 'x'},
        {me, members: [member('x', name)]},
      ),
    ).toBe(`${name} is asking for help`);
    expect(alertHeadline(t, {...help, memberId: 'x'}, people)).toBe(
      'A family member is asking for help',
    );
  });
});
