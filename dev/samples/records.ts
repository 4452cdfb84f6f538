// Everything here is fictional: 555-01xx numbers and domains reserved for examples.
import type {Organisation} from '@kithbell/contract/community';
import type {Subject} from '../../src/domain/types';

/** 12 scam reports and 1 safe. */
export const SCAM_NUMBER = '+12025550112';
/** 5 scam reports and 1 safe. */
export const SUSPICIOUS_NUMBER = '+12025550105';
/** 3 scam reports, too few to score. */
export const FEW_REPORTS_NUMBER = '+12025550103';
export const UNKNOWN_NUMBER = '+12025550199';

export const BANK_NAME = 'Harbor Bank';
export const BANK_NUMBER = '+12025550100';
export const BANK_DOMAIN = 'harborbank.example';
export const RECORD_SOURCE = 'Sample bank register';

/** 23 scam reports. */
export const SCAM_DOMAIN = 'parcel-fees.example';
export const SCAM_LINK = `https://${SCAM_DOMAIN}/pay`;
/** Never reported, and borrows the bank's name. */
export const LOOKALIKE_DOMAIN = 'harborbank-secure.example';
export const UNKNOWN_DOMAIN = 'gardenclub.example';

export const SAMPLE_TEXTS = {
  scamLink: `Your parcel is on hold. Pay the $1.95 redelivery fee today: ${SCAM_LINK}`,
  impersonation: `${BANK_NAME}: your account is locked. Verify your password now at https://${LOOKALIKE_DOMAIN}/login`,
  scamWording:
    'Grandma it’s me, I lost my phone and this is my new number. I need money urgently, please buy gift cards and don’t tell anyone.',
  genuineCode: `Your ${BANK_NAME} code is 730516. It expires in 10 minutes.`,
  friendly: 'Lunch is at one on Sunday. Bring the photos!',
};

export interface SampleReports {
  subject: Subject;
  scam: number;
  safe: number;
}

export const SAMPLE_REPORTS: SampleReports[] = [
  {subject: {kind: 'number', value: SCAM_NUMBER}, scam: 12, safe: 1},
  {subject: {kind: 'number', value: SUSPICIOUS_NUMBER}, scam: 5, safe: 1},
  {subject: {kind: 'number', value: FEW_REPORTS_NUMBER}, scam: 3, safe: 0},
  {subject: {kind: 'domain', value: SCAM_DOMAIN}, scam: 23, safe: 0},
];

export const BANK: Organisation = {
  name: BANK_NAME,
  aliases: [],
  domains: [BANK_DOMAIN],
  phone: BANK_NUMBER,
};
