import {DAY} from '@kithbell/contract/time';
import {withHindsight} from '../../domain/hindsight';
import {subjectKey} from '../../domain/subjects';
import type {CheckEvent, Subject} from '../../domain/types';
import {uniqueBy} from '../../domain/unique';
import {communitySaysScam} from '../../domain/verdicts';
import {followUpNotice} from './notices';
import type {Path} from './path';

const FOLLOW_UP_FOR = 7 * DAY;

/** An automatic block lasts only as long as the verdict behind it. */
export async function liftOutdatedBlocks({
  lists,
  checker,
}: Path): Promise<void> {
  const blocked = lists.state
    .getState()
    .entries.filter(({source}) => source === 'auto')
    .map(({subject}) => subject);
  const outdated = await checker.survey(
    blocked,
    (subject, {reputation, standing}) =>
      standing(subject).markedSafe || !communitySaysScam(reputation(subject))
        ? subject
        : null,
  );
  await Promise.all(outdated.map(subject => lists.liftAutoBlock(subject)));
}

function wasLetThrough({action, result}: CheckEvent): boolean {
  return (
    action !== 'blocked' &&
    result.verdict !== 'scam' &&
    !result.reasons.includes('notTrusted')
  );
}

function reportableIn({result}: CheckEvent): Subject[] {
  return result.parts.flatMap(part => (part.reportable && part.subject) || []);
}

/** Warns once of each scam that got through before other families reported it. */
export async function warnOfLateScams(path: Path): Promise<void> {
  const {core, settings, lists, alerts, activity, checker} = path;
  const since = core.now() - FOLLOW_UP_FOR;
  const letThrough = async (): Promise<CheckEvent[]> =>
    (await activity.history()).filter(
      event => event.at >= since && wasLetThrough(event),
    );

  const subjects = uniqueBy(
    (await letThrough()).flatMap(reportableIn),
    subjectKey,
  );
  const listed = await checker.survey(subjects, (subject, {reputation}) =>
    reputation(subject).watchListed ? subject : null,
  );
  if (listed.length === 0) {
    return;
  }
  await checker.lookUp(listed);
  const evidence = await checker.evidenceFor(listed);

  // A corrected event is a Scam from now on, so it is never followed up again.
  const warned = new Set<string>();
  for (const earlier of await letThrough()) {
    const result = withHindsight(earlier.result, evidence);
    if (!result?.target) {
      continue;
    }
    const event = {...earlier, result};
    core.lifetime.run(() => activity.save(event));
    if (!warned.has(subjectKey(result.target))) {
      warned.add(subjectKey(result.target));
      const notice = followUpNotice(path, event, result.target);
      core.lifetime.run(() => settings.notify(notice));
      if (lists.state.getState().activeMode !== 'essentials') {
        core.lifetime.run(() => alerts.raise('followUp', event));
      }
    }
  }
}
