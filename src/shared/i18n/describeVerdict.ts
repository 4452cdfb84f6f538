import type {ReportCounts} from '@kithbell/contract/community';
import type {Verdict} from '@kithbell/contract/vocabulary';
import type {TFunction} from 'i18next';
import {formatSubject} from '../../domain/subjects';
import type {
  CheckEvent,
  CheckResult,
  InputProblem,
  PartResult,
  ReasonCode,
} from '../../domain/types';
import {unique} from '../../domain/unique';
import {decidingParts} from '../../domain/verdicts';
import type {DateWords} from '../format/dateWords';

export function describeProblem(t: TFunction, problem: InputProblem): string {
  return t(`verdict.problem.${problem}`);
}

export function describeVerdict(t: TFunction, verdict: Verdict): string {
  return t(`verdict.word.${verdict}`);
}

export function describeHeadline(
  t: TFunction,
  {kind, verdict}: Pick<CheckResult, 'kind' | 'verdict'>,
): string {
  return t(`verdict.headline.${kind}.${verdict}`);
}

export function describeSources(
  t: TFunction,
  {sources}: Pick<CheckResult, 'sources'>,
): string | null {
  const names = sources.map(source => t(`verdict.source.${source}`));
  return names.length > 0
    ? t('verdict.sources', {count: names.length, names: names.join(', ')})
    : null;
}

/** Without figures, as in an alert, which carries only the code. */
export function describeReason(t: TFunction, reason: ReasonCode): string {
  return t(`verdict.reason.${reason}`);
}

function describeReports(
  t: TFunction,
  {scamReports, safeReports}: ReportCounts,
): string {
  if (scamReports === 0) {
    return t('verdict.reports.onlySafe', {count: safeReports});
  }
  const scam = t('verdict.reports.scam', {count: scamReports});
  return safeReports === 0
    ? t('verdict.reports.onlyScam', {scam})
    : t('verdict.reports.both', {scam, count: safeReports});
}

function withFigures(
  t: TFunction,
  reason: ReasonCode,
  {reputation}: PartResult,
  dates: DateWords,
): string {
  const entry = reputation?.entry;
  if (entry && reason === 'communityReports') {
    return describeReports(t, entry);
  }
  if (entry?.verifiedOrg && reason === 'verifiedRecord') {
    const {verifiedOrg: owner, verifiedSource: source, verifiedAt} = entry;
    return source && verifiedAt
      ? t('verdict.ownerOnRecord', {
          owner,
          source,
          date: dates.date(verifiedAt),
        })
      : t('verdict.owner', {owner});
  }
  return describeReason(t, reason);
}

export function describePartReasons(
  t: TFunction,
  part: PartResult,
  dates: DateWords,
): string[] {
  if (part.reasons.length > 0) {
    return part.reasons.map(reason => withFigures(t, reason, part, dates));
  }
  return [
    t(
      part.role === 'wording' ? 'verdict.plainWording' : 'verdict.nothingKnown',
    ),
  ];
}

/** Where an item has several parts, each sentence names the part that it is about. */
export function describeReasons(
  t: TFunction,
  {verdict, parts, reasons}: CheckResult,
  dates: DateWords,
  region = '',
): string[] {
  const deciding = decidingParts(verdict, parts);
  function sentences(code: ReasonCode): string[] {
    const owners = deciding.filter(part => part.reasons.includes(code));
    if (owners.length === 0) {
      return [describeReason(t, code)];
    }
    return owners.map(part => {
      const reason = withFigures(t, code, part, dates);
      return parts.length > 1 && part.subject
        ? t('verdict.aboutPart', {
            name: formatSubject(part.subject, region),
            reason,
          })
        : reason;
    });
  }
  return unique(reasons.flatMap(sentences));
}

export function describePart(
  t: TFunction,
  {role, subject}: PartResult,
  region: string,
): {role: string; name: string} {
  const unnamed = role === 'wording' ? 'wording' : 'hidden';
  return {
    role: t(`verdict.role.${role}`),
    name: subject
      ? formatSubject(subject, region)
      : t(`verdict.unnamed.${unnamed}`),
  };
}

export function describeNextStep(
  t: TFunction,
  {nextStep, realContact}: Pick<CheckResult, 'nextStep' | 'realContact'>,
): string {
  return t(`verdict.nextStep.${nextStep}`, {name: realContact?.name ?? ''});
}

/** What an offline check had to go on. Null when its reports are fresh. */
export function describeFreshness(
  t: TFunction,
  {parts, offline}: CheckResult,
  dates: DateWords,
): string | null {
  const stale = parts.some(part => part.reputation?.stale);
  const times = parts.flatMap(part => part.reputation?.fetchedAt ?? []);
  if (!offline && !stale) {
    return null;
  }
  if (times.length === 0) {
    return t('verdict.noSavedAnswer');
  }
  const when = dates.ago(Math.min(...times));
  return t(stale ? 'verdict.staleAnswer' : 'verdict.savedAnswer', {when});
}

export function describeEventSubject(
  t: TFunction,
  {displaySubject: value, channel, result}: CheckEvent,
  region: string,
): string {
  const subject = result.parts.find(
    part => part.subject?.value === value,
  )?.subject;
  if (value) {
    return subject ? formatSubject(subject, region) : value;
  }
  return t(`verdict.unnamed.${channel === 'manual' ? 'pasted' : 'hidden'}`);
}
