import type {TFunction} from 'i18next';
import {z} from 'zod';
import {
  linkItem,
  senderItem,
  textItem,
  type Item,
} from '../../src/domain/items';
import {judge} from '../../src/domain/judge';
import {NOTHING_KNOWN, type Evidence} from '../../src/domain/judgeSubject';
import {hostLink, parseLink} from '../../src/domain/links';
import {parseNumber} from '../../src/domain/numbers';
import {parseSender} from '../../src/domain/senders';
import {subjectKey} from '../../src/domain/subjects';
import type {CheckResult, Parsed, Subject} from '../../src/domain/types';
import {uniqueBy} from '../../src/domain/unique';
import type {Scorer} from '../../src/ports/Scorer';
import {describeProblem} from '../../src/shared/i18n/describeVerdict';

export const LINE_FORMAT =
  '{"as":"number|sender|url|host|text","input":"…","region":"US"}';

const question = z.object({
  as: z.enum(['number', 'sender', 'url', 'host', 'text']),
  input: z.string(),
  region: z.string().default('US'),
});

type Answer =
  | ({subjects: Subject[]} & Pick<CheckResult, 'verdict' | 'score' | 'reasons'>)
  | {error: string};

const EMPTY_PHONE: Evidence = {
  standing: () => ({
    blocked: false,
    markedSafe: false,
    trusted: false,
    family: false,
  }),
  reputation: () => NOTHING_KNOWN,
  directory: [],
};

function itemOf({as, input, region}: z.infer<typeof question>): Parsed<Item> {
  switch (as) {
    case 'number': {
      const sender = parseSender(input, [region]);
      const number = parseNumber(input, region);
      if ('value' in number) {
        return {value: senderItem(parseSender(number.value, [region]))};
      }
      return sender.is === 'emergency' ? {value: senderItem(sender)} : number;
    }
    case 'sender':
      return {value: senderItem(parseSender(input, [region]))};
    case 'url': {
      const link = parseLink(input);
      return 'value' in link ? {value: linkItem(link.value)} : link;
    }
    case 'host': {
      const link = hostLink(input);
      return link ? {value: linkItem(link)} : {problem: 'invalidLink'};
    }
    case 'text':
      return {value: textItem(input, null, [region])};
  }
}

function questionIn(line: string): z.infer<typeof question> | undefined {
  try {
    return question.parse(JSON.parse(line.trim()));
  } catch {
    return undefined;
  }
}

export function answerLine(line: string, scorer: Scorer, t: TFunction): Answer {
  const asked = questionIn(line);
  if (!asked) {
    return {error: `Each line must be JSON like ${LINE_FORMAT}`};
  }
  const item = itemOf(asked);
  if ('problem' in item) {
    return {error: describeProblem(t, item.problem)};
  }
  const {parts, verdict, score, reasons} = judge(
    item.value,
    EMPTY_PHONE,
    scorer,
    true,
  );
  const subjects = parts.flatMap(part => part.subject ?? []);
  return {subjects: uniqueBy(subjects, subjectKey), verdict, score, reasons};
}
