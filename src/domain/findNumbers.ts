import {digitsOf} from './characters';
import {withKeypadDigits} from './keypadWords';
import {lacksLeadingZero, validNumber} from './numbers';
import {unique} from './unique';

export interface FoundNumbers {
  /** In E.164. */
  numbers: string[];
  /** The readings of digits that are a different number in each region. */
  guesses: string[];
  /** The tries ran out, so a number may have been missed. */
  tooManyDigits: boolean;
}

interface Tries {
  left: number;
}

const MIN_DIGITS = 7;
/** Fifteen digits, after a prefix for dialling abroad. */
const MAX_DIGITS = 17;
const MAX_GROUPS = 7;
const CONTEXT_LENGTH = 40;
/** Parsing a number is slow, and a table of figures can be cut into thousands of them. */
const CHARACTERS_PER_TRY = MIN_DIGITS + 1;
const MIN_TRIES = 250;

const DIGIT_RUN = /(?:\(?\+ ?)?\(?\d(?:[ \t()./·•_-]{0,3}\d)*/g;
const DATE_OR_AMOUNT =
  /^(?:\d{1,2}([./-])\d{1,2}\1(?:\d\d){1,2}|(?:19|20)\d\d([./-])\d\d?\2\d\d?|\d+\.\d\d)(?: |$)/;
const TWO_NUMBERS = /\(\d.*\(|\d{7}.*\s.*\d{7}/;
const NAMED_AS_REFERENCE =
  /(?:^|[^a-z])(?:order|tracking|parcel|package|shipment|invoice|receipt|ref|reference|confirmation|booking|ticket|case|claim|policy|account|acct|a\/c|card|txn|transaction|id|code|passcode|pin|otp|pedido|orden|factura|referencia|cuenta|c[oó]digo|clave|gu[ií]a|folio)(?:[ .:#-]+(?:number|num|no|id|is|n[uú]mero|es))*(?:\.? ?[:#-]* ?|: #)$/i;
const ENDS_SENTENCE = /[a-z]{4}\. $/i;
const NAMED_AS_CODE =
  /^ (?:is your|is the|es [st]u|es el) [^.!?]*(?:code|pin|otp|password|c[oó]digo|clave)/i;
/** Part of an amount, a masked account or a mixed identifier such as 1Z999. */
const JOINED_BEFORE = /(?:[$€£¥₹#] ?|\*\*\*|xx|\d[a-zA-Z]+|\d,|[A-Z]-?)$/;
const JOINED_AFTER = /^(?:[a-zA-Z]+\d|[A-Z]{2}\b|,\d{3}\b|%)/;
const ASKS_TO_CALL = /(?:call|tel|phone|text|llam[ae])-?$/i;

function isSomethingElse(before: string, after: string): boolean {
  return (
    (NAMED_AS_REFERENCE.test(before) && !ENDS_SENTENCE.test(before)) ||
    (JOINED_BEFORE.test(before) && !ASKS_TO_CALL.test(before)) ||
    NAMED_AS_CODE.test(after) ||
    JOINED_AFTER.test(after)
  );
}

function dialledIn(written: string): string | null {
  const digits = digitsOf(written);
  if (
    digits.length < MIN_DIGITS ||
    digits.length > MAX_DIGITS ||
    DATE_OR_AMOUNT.test(written) ||
    TWO_NUMBERS.test(written)
  ) {
    return null;
  }
  return written.includes('+') ? `+${digits}` : digits;
}

function numberIn(
  written: string,
  region: string,
  tries: Tries,
): string | null {
  const dialled = dialledIn(written);
  if (dialled === null) {
    return null;
  }
  tries.left -= 1;
  const valid = validNumber(dialled, region);
  return valid && !lacksLeadingZero(valid, dialled) ? valid.number : null;
}

/** A run of digit groups can hold several numbers, or one beside a time or a count. */
function numbersInRun(
  groups: readonly string[],
  region: string,
  tries: Tries,
): string[] {
  const numbers: string[] = [];
  let lastEnd = 0;
  for (let start = 0; start < groups.length && tries.left >= 0; start += 1) {
    const standsOut = /^\(|.{7}/.test(groups[start] ?? '');
    if (start < lastEnd || (start > lastEnd + 1 && !standsOut)) {
      continue;
    }
    const furthest = Math.min(groups.length, start + MAX_GROUPS);
    for (let end = furthest; end > start && lastEnd <= start; end -= 1) {
      const number = numberIn(
        groups.slice(start, end).join(' '),
        region,
        tries,
      );
      if (number) {
        numbers.push(number);
        lastEnd = end;
      }
    }
  }
  return numbers;
}

/** Each run of digits that may hold a phone number, as its groups. */
function runsIn(prose: string): string[][] {
  const runs = [...prose.matchAll(DIGIT_RUN)]
    .filter(({0: run, index = 0}) => {
      const end = index + run.length;
      return (
        run.length >= MIN_DIGITS &&
        (run.includes('+') ||
          !isSomethingElse(
            prose.slice(Math.max(0, index - CONTEXT_LENGTH), index),
            prose.slice(end, end + CONTEXT_LENGTH),
          ))
      );
    })
    .map(([run]) => run);
  return unique(runs).map(run => run.split(/\s+|\/(?=[\d(][\d()-]{8})/));
}

/** The phone numbers in plain prose, without its codes, dates and order numbers. */
export function findNumbers(
  prose: string,
  regions: readonly string[],
): FoundNumbers {
  const runs = runsIn(withKeypadDigits(prose));
  const tries = {left: Math.max(MIN_TRIES, prose.length / CHARACTERS_PER_TRY)};
  // The plainest go first, so that padding with figures does not hide a number.
  const readings = new Map(
    [...runs]
      .sort((one, other) => one.length - other.length)
      .map(run => [
        run,
        regions.map(region => numbersInRun(run, region, tries)),
      ]),
  );
  const numbers: string[] = [];
  const guesses: string[] = [];
  for (const run of runs) {
    const byRegion = readings.get(run) ?? [];
    const all = unique(byRegion.flat());
    const agreed = byRegion.some(found => found.length >= all.length);
    (agreed ? numbers : guesses).push(...all);
  }
  return {numbers: unique(numbers), guesses, tooManyDigits: tries.left < 0};
}
