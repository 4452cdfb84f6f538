import fc from 'fast-check';
import {checkField, formFields, type FieldName} from '../forms';
import {formatInviteCode, INVITE_ALPHABET, inviteLink} from '../invites';

const SEEDED = {seed: 48};

test.each<[FieldName, string, string]>([
  ['familyName', '  The\tOrtegas\n', 'The Ortegas'],
  ['familyName', '🏠'.repeat(40), '🏠'.repeat(40)],
  ['personName', '\u202eJose\u0301\u200b', 'José'],
  ['personName', '<b>Ana</b>', '<b>Ana</b>'],
  ['inviteCode', ' "k7qm – 4xcd". ', 'K7QM4XCD'],
  ['inviteCode', 'Ｋ７ＱＭ４ＸＣＤ', 'K7QM4XCD'],
  ['inviteCode', 'Join TEAM HART: kithbell://join/k7qm4xcd.', 'K7QM4XCD'],
  ['email', ' Ana.Ortega@Example.com\u200e ', 'ana.ortega@example.com'],
  ['newPassword', ' spaces count ', ' spaces count '],
  ['password', 'short', 'short'],
])('%s reads %j as %j', (field, typed, value) => {
  expect(checkField(field, typed)).toEqual({value});
});

test.each<[FieldName, string, string]>([
  ['familyName', '   ', 'required'],
  ['familyName', 'x'.repeat(41), 'nameTooLong'],
  ['personName', '\u200d\u200b', 'required'],
  ['inviteCode', ' ', 'required'],
  ['inviteCode', 'K7QM4XC', 'invalidCode'],
  ['inviteCode', 'K7QM4XCD9', 'invalidCode'],
  ['inviteCode', 'Use K7QM-4XCD or else W3RT-9HJA', 'invalidCode'],
  ['email', '', 'required'],
  ['email', 'ana@example', 'invalidEmail'],
  ['newPassword', '', 'required'],
  ['newPassword', 'seven77', 'passwordTooShort'],
  ['newPassword', 'x'.repeat(257), 'passwordTooLong'],
])('%s refuses case %# for its reason', (field, typed, problem) => {
  expect(checkField(field, typed)).toEqual({problem});
});

test('any code is found however it is passed on', () => {
  const codes = fc.string({
    unit: fc.constantFrom(...INVITE_ALPHABET),
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(codes, code => {
      const grouped = formatInviteCode(code);
      for (const typed of [
        [...code.toLowerCase()].join(' '),
        inviteLink(code),
        `Join us on KITHBELL with the code ${grouped}. It lasts 48 hours.`,
      ]) {
        expect(checkField('inviteCode', typed)).toEqual({value: code});
      }
    }),
    SEEDED,
  );
});

test('the server accepts unchanged whatever a form has accepted', () => {
  const fields = fc.constantFrom(...(Object.keys(formFields) as FieldName[]));
  const typing = fc.string({
    unit: fc.constantFrom(...'ae7 -\n\u0301\u200b\u200d'),
  });
  fc.assert(
    fc.property(fields, typing, (field, typed) => {
      const once = checkField(field, typed);
      fc.pre('value' in once);
      expect(checkField(field, once.value)).toEqual(once);
    }),
    {...SEEDED, numRuns: 2000},
  );
});
