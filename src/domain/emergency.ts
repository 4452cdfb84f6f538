import type {Subject} from './types';

/** Every mobile phone treats these as emergency numbers. */
const EVERYWHERE = ['112', '911'];

/** Regions, then their further numbers. The platform's own word covers the rest. */
const BY_REGIONS: Record<string, string> = {
  'GB IE GG IM JE MY MO QA UG': '999',
  'DE EE': '110',
  'FR GF GP MQ RE MC': '15 17 18',
  'AE PL': '997 998 999',
  'CH LI': '117 118 144',
  'IT SM VA': '113 115 118',
  'JP TW JM': '110 119',
  'RU UA BY KZ': '101 102 103',
  'CY HN NG': '199',
  'PY UY': '128',
  'LU SI': '113',
  AR: '100 101 107',
  AT: '122 133 144',
  AU: '000 106',
  BD: '999',
  BE: '100 101',
  BO: '110 118 119',
  BR: '190 192 193',
  CL: '131 132 133',
  CN: '110 119 120',
  CO: '119 123 132 156',
  CU: '104 105 106',
  CZ: '150 155 158',
  DK: '114',
  EC: '101 102',
  EG: '122 123 180',
  ES: '061 062 080 085 088 091 092',
  GH: '191 192 193 999',
  GR: '100 166 199',
  GT: '110 120 123',
  HK: '992 999',
  HU: '104 105 107',
  ID: '110 113 118 119',
  IL: '100 101 102',
  IN: '100 101 102 108',
  KE: '114 999',
  KR: '119',
  MX: '060 065 066 068 080',
  NI: '115 118 120 128',
  NO: '110 113',
  NZ: '111',
  PE: '105 116 117',
  PH: '117',
  PK: '15 16 115 1122',
  PT: '115',
  SA: '997 999',
  SG: '993 995 999',
  SV: '913',
  TH: '191 199 1669',
  TR: '110 155',
  VE: '171',
  VN: '113 114 115',
  ZA: '10111 10177',
};

const NUMBERS = new Map(
  Object.entries(BY_REGIONS).flatMap(([regions, numbers]) =>
    regions.split(' ').map(region => [region, numbers.split(' ')] as const),
  ),
);

export function isEmergency({kind, value}: Subject, region: string): boolean {
  return (
    kind !== 'domain' &&
    (EVERYWHERE.includes(value) ||
      (NUMBERS.get(region.toUpperCase())?.includes(value) ?? false))
  );
}
