// Twenty-five countries share +1, and the library's parser compiles the
// patterns of each in turn, for every number. This asks only the likely ones.
import {Metadata, PhoneNumber, type CountryCode} from 'libphonenumber-js/core';
import {getCountries, getCountryCallingCode} from 'libphonenumber-js/max';
import metadata from 'libphonenumber-js/max/metadata';

const TEN_DIGITS = /^(\+1|1?)([2-9]\d{9})$/;

function areaCodesOf(country: CountryCode): RegExp | null {
  const plans = new Metadata(metadata);
  plans.selectNumberingPlan(country);
  const pattern = plans.numberingPlan?.leadingDigits();
  return pattern ? new RegExp(`^(?:${pattern})`) : null;
}

const COUNTRIES = getCountries().filter(
  country => getCountryCallingCode(country) === '1',
);
const AREA_CODES = COUNTRIES.map(areaCodesOf);
/** The library lists no area codes for these. */
const MAINLAND: readonly CountryCode[] = ['US', 'CA'];

/** The ten digits of a +1 number written in full, or null for anything else. */
export function northAmericanDigits(
  dialled: string,
  home: CountryCode | undefined,
): string | null {
  const [, prefix, digits = null] = TEN_DIGITS.exec(dialled) ?? [];
  return prefix === '+1' || (home && COUNTRIES.includes(home)) ? digits : null;
}

export function validNorthAmerican(digits: string): PhoneNumber | null {
  const island = COUNTRIES.find((_, at) => AREA_CODES[at]?.test(digits));
  const number = new PhoneNumber(`+1${digits}`, metadata);
  for (const country of island ? [island] : MAINLAND) {
    number.country = country;
    if (number.isValid()) {
      return number;
    }
  }
  return null;
}
