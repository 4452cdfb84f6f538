import fc from 'fast-check';
import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {validNumber} from '../numbers';

test("every area code reads as it does in the library's own parser", () => {
  const writings = fc.sample(
    fc.tuple(
      fc.constantFrom('', '1', '+1'),
      fc.stringMatching(/^\d{7}$/),
      fc.constantFrom('US', 'CA', 'JM', 'BB', 'DO', 'GB', 'MX'),
    ),
    {seed: 1, numRuns: 8000, unbiased: true},
  );
  const readings = writings.map(([prefix, local, region], n) => {
    const dialled = `${prefix}${200 + (n % 800)}${local}`;
    return {
      dialled,
      region,
      ours: validNumber(dialled, region)?.number,
      parsed: parsePhoneNumberFromString(dialled, region),
    };
  });
  expect(readings.filter(({ours}) => ours).length).toBeGreaterThan(2000);
  expect(
    readings.filter(
      ({ours, parsed}) =>
        ours !== (parsed?.isValid() ? parsed.number : undefined),
    ),
  ).toEqual([]);
});
