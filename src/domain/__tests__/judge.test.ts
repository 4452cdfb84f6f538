import {senderItem} from '../items';
import {judge} from '../judge';
import {
  call,
  evidenceOf,
  link,
  scoring,
  text,
  verdictOn,
  type Facts,
} from './evidence';

const CALLER = '+14155550132';
const VERIFIED = {owner: 'Harbor Bank'};
const LISTED = {scam: 12, safe: 1};

describe('one subject', () => {
  test.each<[Facts, string, string[]]>([
    [{}, 'unknown', []],
    [LISTED, 'scam', ['community']],
    [{scam: 8}, 'scam', ['community']],
    [{scam: 7}, 'suspicious', ['community']],
    [{scam: 4, safe: 2}, 'suspicious', ['community']],
    [{scam: 4}, 'unknown', ['community']],
    [{scam: 3, safe: 3}, 'unknown', ['community']],
    [{scam: 2, safe: 3}, 'safe', ['community']],
    [{watchListed: true}, 'scam', ['community']],
    [{...VERIFIED, watchListed: true}, 'scam', ['community']],
    [{...LISTED, ...VERIFIED}, 'safe', ['verified']],
    [{...LISTED, markedSafe: true}, 'safe', ['markedSafe']],
    [{...LISTED, family: true}, 'safe', ['trusted']],
    [{...VERIFIED, markedSafe: true, blocked: true}, 'scam', ['blocklist']],
  ])('%j is %s', (facts, verdict, sources) => {
    expect(verdictOn(call(CALLER), {[CALLER]: facts})).toMatchObject({
      verdict,
      sources,
    });
  });

  test.each([
    [0.49, 'unknown'],
    [0.5, 'suspicious'],
    [0.79, 'suspicious'],
    [0.8, 'scam'],
  ])('a model score of %d is %s', (score, verdict) => {
    expect(
      verdictOn(link('example.com'), {}, scoring({link: score})),
    ).toMatchObject({verdict, score, sources: ['model']});
  });

  test('an emergency number cannot be blocked or reported', () => {
    expect(verdictOn(call('911'), {911: {blocked: true}})).toMatchObject({
      verdict: 'safe',
      target: null,
    });
  });

  test('a verified number warns of faked caller ID and shows its reports', () => {
    expect(
      verdictOn(call(CALLER), {[CALLER]: {...VERIFIED, scam: 3}}),
    ).toMatchObject({
      reasons: ['verifiedRecord', 'callerIdCanBeFaked', 'communityReports'],
      nextStep: 'callBackToBeSure',
    });
  });

  test('a forged caller ID gets no credit from the record', () => {
    const forged = senderItem({
      is: 'identified',
      subject: {kind: 'number', value: CALLER},
      forged: true,
    });
    expect(verdictOn(forged, {[CALLER]: VERIFIED})).toMatchObject({
      verdict: 'unknown',
      reasons: ['forgedCallerId'],
    });
    expect(
      verdictOn(forged, {[CALLER]: {...VERIFIED, ...LISTED}}).verdict,
    ).toBe('scam');
  });

  test('digits that fit either SIM are never a Scam or reportable', () => {
    const result = verdictOn(call('0491570110', ['FR', 'AU']), {
      '+33491570110': LISTED,
    });
    expect(result).toMatchObject({verdict: 'suspicious', target: null});
  });

  test('a sender borrows nothing from a number or site that it resembles', () => {
    const world = {[CALLER]: {family: true}, 'bank.example': VERIFIED};
    expect(verdictOn(call('4155550132@bank.example'), world).verdict).toBe(
      'unknown',
    );
    expect(verdictOn(call('Bank.example'), world)).toMatchObject({
      verdict: 'unknown',
      target: null,
    });
  });
});

describe('a link', () => {
  test("gives the reports that condemn it before the model's guess", () => {
    const reasonsWith = (facts: Facts) =>
      verdictOn(
        link('example.com'),
        {'example.com': facts},
        scoring({link: 0.9}),
      ).reasons;
    expect(reasonsWith(LISTED)).toEqual(['communityReports', 'scamLikeLink']);
    expect(reasonsWith({safe: 1})).toEqual([
      'scamLikeLink',
      'communityReports',
    ]);
  });

  const world = {'bank.example': VERIFIED, 'example.com': LISTED};

  test.each([
    ['https://bank.example\u2215pay@example.org/', 'hiddenDestination'],
    ['http://3325256708/', 'bareAddress'],
    ['https://b\u0430nk.example/', 'unusualLetters'],
    ['https://bank.example/out?u=https://example.org', 'noWarningSigns'],
  ])('%s is Unknown with %s', (written, reason) => {
    expect(verdictOn(link(written), world)).toMatchObject({
      verdict: 'unknown',
      reasons: [reason],
    });
  });

  test('a verified forwarder does not excuse where it leads', () => {
    const result = verdictOn(
      link('bank.example/out?u=https%3A%2F%2Fexample.com'),
      world,
    );
    expect(result).toMatchObject({
      verdict: 'scam',
      target: {value: 'example.com'},
    });
  });

  test.each([VERIFIED, LISTED, {markedSafe: true}, {watchListed: true}])(
    '%j does not decide a page on a shared host',
    facts => {
      const shared = {'google.com': facts, 'bit.ly': facts};
      expect(verdictOn(link('sites.google.com/view/a'), shared)).toMatchObject({
        verdict: 'unknown',
        target: null,
        reasons: ['anyoneCanPublish'],
      });
      expect(verdictOn(link('bit.ly/a'), shared)).toMatchObject({
        verdict: 'unknown',
        target: null,
        reasons: ['shortenedLink'],
      });
    },
  );
});

describe('a text', () => {
  const world = {
    [CALLER]: VERIFIED,
    'bank.example': VERIFIED,
    'example.com': LISTED,
  };

  test.each([
    ['Hello', undefined, 0, 'unknown'],
    ['See bank.example', undefined, 0, 'safe'],
    ['See bank.example', '+14155550199', 0, 'unknown'],
    ['See bank.example', undefined, 0.9, 'scam'],
    ['See bank.example', CALLER, 0.79, 'safe'],
    ['See bank.example', CALLER, 0.99, 'suspicious'],
    ['See example.org', CALLER, 0.6, 'suspicious'],
    ['See example.com', CALLER, 0, 'scam'],
    ['See bank.example or ring 415 555 0199', CALLER, 0, 'unknown'],
    ['See bank.example or write to a@example.org', CALLER, 0, 'unknown'],
    ['See https://bank.example-pay.newending', undefined, 0, 'unknown'],
    ['See https://bank.example.Top', undefined, 0, 'unknown'],
    ['See https://example.com,a@bank.example/', undefined, 0, 'scam'],
  ])('%j from %s with wording at %d is %s', (words, from, score, verdict) => {
    expect(
      verdictOn(text(words, from), world, scoring({text: score})).verdict,
    ).toBe(verdict);
  });

  test('lists each part, and acts on the worst', () => {
    const result = verdictOn(
      text('bank.example example.com/a example.com/b 415 555 0199', CALLER),
      world,
    );
    expect(result.parts.map(({role, verdict}) => `${role} ${verdict}`)).toEqual(
      [
        'sender safe',
        'link safe',
        'link scam',
        'number unknown',
        'wording unknown',
      ],
    );
    expect(result.target?.value).toBe('example.com');
  });

  test('never offers to report a genuine site that a scam cites', () => {
    expect(
      verdictOn(text('See bank.example'), world, scoring({text: 0.9})).target,
    ).toBeNull();
  });

  test('prose that spells a site counts only when the site is known to be bad', () => {
    const words = text('Pay at parcel.it today');
    expect(verdictOn(words, {}, scoring({link: 1})).verdict).toBe('unknown');
    expect(verdictOn(words, {'parcel.it': {watchListed: true}}).verdict).toBe(
      'scam',
    );
  });

  test('keeps none of the words, codes or paths', () => {
    const result = verdictOn(text('Marigold 771204 example.org/secret'));
    expect(JSON.stringify(result)).not.toMatch(/marigold|771204|secret/i);
  });

  test('offers the real contact without changing the verdict', () => {
    const bank = {
      name: 'Harbor Bank',
      aliases: [],
      domains: ['bank.example'],
      phone: CALLER,
    };
    const result = judge(
      text('Harbor Bank: see example.org'),
      evidenceOf(world, [bank]),
      scoring({}),
      false,
    );
    expect(result).toMatchObject({
      verdict: 'unknown',
      realContact: bank,
      reasons: ['impersonation'],
      nextStep: 'useRealContact',
    });
  });
});
