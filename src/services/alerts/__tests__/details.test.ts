import {scoring, text, verdictOn} from '../../../domain/__tests__/evidence';
import type {CheckEvent} from '../../../domain/types';
import {detailsOf} from '../sealedParts';

function domainsIn(words: string, wordingScore: number) {
  const result = verdictOn(
    text(words),
    {'harborbank.example': {owner: 'Harbor Bank'}},
    scoring({text: wordingScore}),
  );
  return detailsOf({result, action: 'warned'} as CheckEvent).domains;
}

test('an alert does not blame the genuine site that a scam cites', () => {
  expect(domainsIn('Pay now, says harborbank.example', 0.9)).toEqual([]);
  expect(domainsIn('harborbank.example moved to pay.example', 0.9)).toEqual([
    'pay.example',
  ]);
});

test('an alert about a Safe message names its site', () => {
  expect(domainsIn('See harborbank.example', 0)).toEqual([
    'harborbank.example',
  ]);
});
