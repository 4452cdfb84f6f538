import type {Item} from './items';
import type {CheckResult, NextStep, ScamTopic} from './types';
import {warns} from './verdicts';

type Findings = Pick<CheckResult, 'verdict' | 'reasons' | 'realContact'>;

const BY_KIND: Record<Item['kind'], {topic: ScamTopic; avoid: NextStep}> = {
  number: {topic: 'call', avoid: 'dontAnswer'},
  sender: {topic: 'text', avoid: 'dontReply'},
  link: {topic: 'link', avoid: 'dontOpen'},
  text: {topic: 'text', avoid: 'dontReply'},
};

/** They only pick a tip. The first that matches wins. */
const TOPIC_WORDS: ReadonlyArray<readonly [ScamTopic, RegExp]> = [
  [
    'relative',
    /\b(?:m[ou]m|dad|grand(?:ma|pa|son)|new number|abuel[oa])\b|\b(?:mam|pap)[aá](?!\w)/i,
  ],
  ['delivery', /\b(?:parcel|package|(?:re)?deliver|shipment|paquete|entrega)/i],
  [
    'government',
    /\b(?:irs|hmrc|dmv|tax|tolls?|warrant|medicare|social security|multa|impuestos?|peaje|hacienda)\b/i,
  ],
  [
    'prize',
    /\b(?:won(?!['’])|winner|prize|lottery|reward|premio|ganado|sorteo)\b/i,
  ],
  ['job', /\b(?:job|hiring|salary|recruit|part.time|empleo|salario)/i],
  ['code', /\b(?:code|otp|passcode|c[oó]digo)\b/i],
  ['bank', /\b(?:bank|card|account|payment|banco|tarjeta|cuenta)/i],
];

export function topicOf(item: Item, findings: Findings): ScamTopic {
  const {wording, links, kind} = item;
  const byWords =
    wording && warns(findings)
      ? TOPIC_WORDS.find(([, words]) => words.test(wording))?.[0]
      : undefined;
  return byWords ?? (links.length > 0 ? 'link' : BY_KIND[kind].topic);
}

export function scamStep(kind: Item['kind'], hasLink: boolean): NextStep {
  return hasLink ? 'dontOpen' : BY_KIND[kind].avoid;
}

export function nextStepFor(item: Item, findings: Findings): NextStep {
  if (findings.realContact) {
    return 'useRealContact';
  }
  switch (findings.verdict) {
    case 'safe':
      return item.kind === 'number' &&
        findings.reasons.some(
          reason =>
            reason === 'callerIdCanBeFaked' || reason === 'forgedCallerId',
        )
        ? 'callBackToBeSure'
        : 'carryOn';
    case 'unknown':
      return 'stayCareful';
    case 'suspicious':
      return 'askFamily';
    case 'scam':
      return scamStep(item.kind, item.links.length > 0);
  }
}
