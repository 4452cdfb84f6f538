import {SCAM_FROM, SUSPICIOUS_FROM} from '@kithbell/contract/community';
import type {Scorer} from '../ports/Scorer';
import {isAddress} from './hosts';
import type {ItemLink} from './items';
import {
  HIGHEST_SUSPICIOUS_SCORE,
  codesWhere,
  judgeSubject,
  settledBy,
  type Circumstances,
  type Evidence,
  type Judgement,
} from './judgeSubject';
import type {Sender} from './senders';
import {domainSubject, mailSiteOf} from './subjects';
import type {PartResult, ReasonCode, Subject} from './types';
import {verdictForScore, warns} from './verdicts';

/** A sender named `irs.gov` has that site's hash, and must neither borrow nor harm its name. */
function posesAsSite({kind, value}: Subject): boolean {
  return kind === 'sender' && /^[^\s@.]+\.[^\s@]+$/.test(value);
}

/** Many people share a mail provider, so a bad site makes an address there only Suspicious. */
function withMailSite(
  own: Judgement,
  address: Subject,
  evidence: Evidence,
): Judgement {
  const site = mailSiteOf(address);
  const part = site && subjectPart('link', site, evidence);
  return part?.verdict === 'scam'
    ? {
        ...own,
        verdict: 'suspicious',
        score: HIGHEST_SUSPICIOUS_SCORE,
        sources: part.sources,
        reasons: ['addressAtScamSite', ...own.reasons],
      }
    : own;
}

export function subjectPart(
  role: PartResult['role'],
  subject: Subject,
  evidence: Evidence,
  circumstances?: Circumstances,
): PartResult {
  const standing = evidence.standing(subject);
  const reputation = posesAsSite(subject) ? null : evidence.reputation(subject);
  const own = judgeSubject(subject, standing, reputation, circumstances);
  return {
    role,
    subject,
    reportable: reputation !== null && !standing.trusted && !standing.family,
    ...(own.verdict === 'unknown' ? withMailSite(own, subject, evidence) : own),
  };
}

function unknownSender(
  subject: Subject | null,
  reason: ReasonCode,
): PartResult {
  return {
    role: 'sender',
    subject,
    reportable: false,
    verdict: 'unknown',
    score: 0,
    sources: [],
    reasons: [reason],
    reputation: null,
  };
}

/** A bad reading of ambiguous digits is worth a warning, but nothing is blocked or reported on a guess. */
function asGuess(reading: PartResult): PartResult {
  const score = Math.min(reading.score, HIGHEST_SUSPICIOUS_SCORE);
  return {
    ...reading,
    reportable: false,
    verdict: verdictForScore(score),
    score,
    reasons: ['ambiguousNumber', ...reading.reasons],
  };
}

function ambiguousSender(
  subject: Subject,
  readings: readonly Subject[],
  evidence: Evidence,
): PartResult {
  const bad = readings
    .map(reading => subjectPart('sender', reading, evidence))
    .find(warns);
  return bad
    ? {...asGuess(bad), subject}
    : unknownSender(subject, 'ambiguousNumber');
}

export function mentionPart(subject: Subject, evidence: Evidence): PartResult {
  return subject.kind === 'number'
    ? asGuess(subjectPart('number', subject, evidence))
    : subjectPart('link', subject, evidence);
}

export function senderPart(sender: Sender, evidence: Evidence): PartResult {
  switch (sender.is) {
    case 'identified':
      return subjectPart('sender', sender.subject, evidence, sender);
    case 'hidden':
      return unknownSender(null, 'hiddenCaller');
    case 'ambiguous':
      return ambiguousSender(sender.subject, sender.readings, evidence);
    case 'emergency':
      return {
        ...unknownSender(sender.subject, 'emergencyNumber'),
        ...settledBy('emergency', 'emergencyNumber'),
      };
    case 'named':
      // Anyone can choose a name, so it can count against a message and never for it.
      return {
        ...unknownSender(sender.subject, 'nameOnly'),
        ...(evidence.standing(sender.subject).blocked &&
          settledBy('blocklist', 'onBlocklist')),
      };
  }
}

export function linkPart(
  link: ItemLink,
  evidence: Evidence,
  scorer: Scorer,
): PartResult {
  const subject = domainSubject(link);
  const standing = evidence.standing(subject);
  const judgement = judgeSubject(
    subject,
    link.shared ? {...standing, markedSafe: false} : standing,
    link.shared ? null : evidence.reputation(subject),
    {modelScore: () => scorer.score(link)},
  );
  const notes = codesWhere<ReasonCode>({
    hiddenDestination: link.hidesDestination,
    carriesAnotherLink: link.forwards,
    bareAddress: isAddress(link.host),
    unusualLetters: judgement.verdict !== 'safe' && link.host.includes('xn--'),
    anyoneCanPublish: link.shared === 'publisher',
    shortenedLink: link.shared === 'shortener',
  });
  return {
    role: 'link',
    subject,
    reportable: !link.shared,
    ...judgement,
    reasons: [...judgement.reasons, ...notes],
  };
}

/** Genuine alerts sound like scams, so a vouched-for message is at worst Suspicious. */
export function wordingPart(
  modelScore: number,
  vouchedFor: boolean,
): PartResult {
  const lenient = modelScore >= SCAM_FROM ? HIGHEST_SUSPICIOUS_SCORE : 0;
  const score = vouchedFor ? lenient : modelScore;
  return {
    role: 'wording',
    subject: null,
    reportable: false,
    verdict: verdictForScore(score),
    score,
    sources: ['model'],
    reasons: score >= SUSPICIOUS_FROM ? ['scamWording'] : [],
    reputation: null,
  };
}
