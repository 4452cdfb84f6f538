import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import {digitsOf, plainForms} from './characters';
import {northAmericanDigits, validNorthAmerican} from './northAmerica';
import type {Parsed} from './types';

export const REGIONS: readonly string[] = getCountries();

const MAX_WRITTEN_LENGTH = 100;
const MIN_LOCAL_DIGITS = 6;
const MAX_LOCAL_DIGITS = 8;
/** More would be a second number, which must not be dropped unseen. */
const MAX_EXTENSION_DIGITS = 6;

const DIAL_LINK = /^(?:tel|sms|callto):\/*([^?]*)/i;
const EXTENSION = /(?:[,;#]|(?:x|ext|extensi[oó]n)[.:=\s]*\d+$)/i;
const DIGITS_AND_SEPARATORS =
  /^[\s(["'“‘<]*(\+?)[\d\s().,/\\_·•∙・ー~[\]"'”’>-]+$/;
/** Mexico dropped this 1 from mobile numbers in 2019, and contacts still have it. */
const OLD_MEXICAN_MOBILE = /^\+521(?=\d{10}$)/;

function countryOf(region: string): CountryCode | undefined {
  const code = region.toUpperCase();
  return isSupportedCountry(code) ? code : undefined;
}

function withoutExtension(written: string): string {
  const main = written.split(EXTENSION, 1)[0] ?? '';
  const hasExtension =
    digitsOf(main).length >= MIN_LOCAL_DIGITS &&
    digitsOf(written.slice(main.length)).length <= MAX_EXTENSION_DIGITS;
  return hasExtension ? main : written;
}

/** The digits and any plus sign, or null when the text is more than a number. */
export function dialledForm(text: string): string | null {
  const plain = plainForms(text).trim();
  if (plain.length > MAX_WRITTEN_LENGTH) {
    return null;
  }
  const written = withoutExtension(
    DIAL_LINK.exec(plain)?.[1]
      ?.replace(/%2b/gi, '+')
      .replace(/%2[089de]/gi, ' ') ?? plain,
  );
  const plus = DIGITS_AND_SEPARATORS.exec(written)?.[1];
  const digits = digitsOf(written);
  return plus === undefined || digits === '' ? null : plus + digits;
}

export function validNumber(
  dialled: string,
  region: string,
): PhoneNumber | null {
  const home = countryOf(region);
  const tenDigits = northAmericanDigits(dialled, home);
  if (tenDigits) {
    return validNorthAmerican(tenDigits);
  }
  const number = parsePhoneNumberFromString(
    dialled.replace(OLD_MEXICAN_MOBILE, '+52'),
    {defaultCountry: home, extract: false},
  );
  if (number?.isValid()) {
    return number;
  }
  // People write 00 for + even where their own country dials something else.
  return dialled.startsWith('00')
    ? validNumber(`+${dialled.slice(2)}`, region)
    : null;
}

/** Where numbers are written with a leading 0, digits without one are likelier a code. India leaves it off. */
export function lacksLeadingZero(
  number: PhoneNumber,
  dialled: string,
): boolean {
  return (
    number.nationalNumber === dialled &&
    !['1', '91'].includes(number.countryCallingCode) &&
    digitsOf(number.formatNational()) === `0${dialled}`
  );
}

function lacksAreaCode(dialled: string, region: string): boolean {
  return (
    /^[1-9]/.test(dialled) &&
    dialled.length >= MIN_LOCAL_DIGITS &&
    dialled.length <= MAX_LOCAL_DIGITS &&
    ['TOO_SHORT', 'INVALID_LENGTH'].includes(
      validatePhoneNumberLength(dialled, countryOf(region)) ?? '',
    )
  );
}

/** Reads a number field into E.164. */
export function parseNumber(text: string, region: string): Parsed<string> {
  const dialled = dialledForm(text);
  if (dialled === null) {
    return {problem: 'invalidNumber'};
  }
  const valid = validNumber(dialled, region);
  if (valid) {
    return {value: valid.number};
  }
  return {
    problem: lacksAreaCode(dialled, region)
      ? 'missingAreaCode'
      : 'invalidNumber',
  };
}

/** As it would be written in `region`, with a country code only when it is foreign. */
export function formatNumber(e164: string, region: string): string {
  const number = parsePhoneNumberFromString(e164);
  const home = countryOf(region);
  if (!number) {
    return e164;
  }
  return home && number.countryCallingCode === getCountryCallingCode(home)
    ? number.formatNational()
    : number.formatInternational();
}
