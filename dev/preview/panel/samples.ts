import type {PickedContact} from '../../../src/ports/Phone';
import {
  BANK_DOMAIN,
  BANK_NUMBER,
  FEW_REPORTS_NUMBER,
  LOOKALIKE_DOMAIN,
  SAMPLE_TEXTS,
  SCAM_DOMAIN,
  SCAM_NUMBER,
  SUSPICIOUS_NUMBER,
  UNKNOWN_DOMAIN,
  UNKNOWN_NUMBER,
} from '../../samples/records';
import {ORGANISER} from '../readyFamily';

export interface Sample {
  from: string;
  message: string;
  page: string;
}

const HARMLESS: Sample = {
  from: UNKNOWN_NUMBER,
  message: SAMPLE_TEXTS.friendly,
  page: UNKNOWN_DOMAIN,
};

export const SAMPLES: Array<[Sample, string]> = [
  [
    {from: SCAM_NUMBER, message: SAMPLE_TEXTS.scamLink, page: SCAM_DOMAIN},
    'A reported scam',
  ],
  [
    {...HARMLESS, message: SAMPLE_TEXTS.impersonation, page: LOOKALIKE_DOMAIN},
    'A fake bank',
  ],
  [{...HARMLESS, message: SAMPLE_TEXTS.scamWording}, 'A fake grandchild'],
  [{...HARMLESS, from: SUSPICIOUS_NUMBER}, 'A suspicious caller'],
  [{...HARMLESS, from: FEW_REPORTS_NUMBER}, 'Only three reports'],
  [
    {from: BANK_NUMBER, message: SAMPLE_TEXTS.genuineCode, page: BANK_DOMAIN},
    'The real bank',
  ],
  [HARMLESS, 'A stranger'],
  [{...HARMLESS, from: ''}, 'A hidden number'],
  [{...HARMLESS, from: ORGANISER.ownNumber}, ORGANISER.displayName],
  [{...HARMLESS, from: '911'}, 'Emergency services'],
];

export const CONTACTS: PickedContact[] = [
  {name: 'School office', number: '(202) 555-0141'},
  {name: 'Babysitter', number: '+1 202-555-0142'},
];
