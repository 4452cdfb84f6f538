import {CAPABILITIES} from '../../domain/capabilities';
import {subjectPart} from '../../domain/judgeParts';
import {SNAPSHOT_VERSION, type CallTable} from '../../domain/snapshot';
import {numberSubject} from '../../domain/subjects';
import type {Subject} from '../../domain/types';
import {unique} from '../../domain/unique';
import {callLabel} from './notices';
import {numbersAmong, ownLists} from './ownLists';
import type {Path} from './path';

/** The watch list holds only hashes, so native code can know just the numbers that the family has met. */
async function numbersMet({activity, alerts, lists}: Path): Promise<Subject[]> {
  const parts = (await activity.history()).flatMap(({result}) => result.parts);
  const subjects = [
    ...parts.map(({subject}) => subject),
    ...alerts.state
      .getState()
      .alerts.flatMap(({details}) => [details?.sender, details?.target]),
    ...lists.state
      .getState()
      .entries.filter(({source}) => source === 'auto')
      .map(({subject}) => subject),
  ];
  return unique(numbersAmong(subjects.flatMap(each => each ?? []))).map(
    numberSubject,
  );
}

export async function callTableOf(path: Path): Promise<CallTable> {
  const {core, settings, lists, checker, emergencyWindow} = path;
  const met = await checker.survey(
    await numbersMet(path),
    (number, evidence) => ({
      number,
      caller: subjectPart('sender', number, evidence),
    }),
  );
  const block: string[] = [];
  const labels: Record<string, string> = {};
  for (const {number, caller} of met) {
    const label = callLabel(core.i18n.t, caller);
    if (label) {
      labels[number.value] = label;
    }
    if (caller.verdict === 'scam' && caller.sources.includes('community')) {
      block.push(number.value);
    }
  }

  const {blocked, trustedNumbers} = ownLists(path);
  const {emergencyUntil} = emergencyWindow.state.getState();
  const trustedOnly =
    lists.state.getState().activeMode === 'kid' &&
    CAPABILITIES[core.ports.phone.platform].kid.call.possible;
  return {
    version: SNAPSHOT_VERSION,
    region: settings.state.getState().region,
    alwaysBlock: unique(numbersAmong(blocked)),
    block,
    allow: trustedNumbers,
    labels,
    others: trustedOnly ? 'block' : 'allow',
    // Native code has only the phone's own clock.
    emergencyUntil:
      emergencyUntil && emergencyUntil + core.ports.clock.now() - core.now(),
  };
}
