import {parseTyped} from '../../domain/typed';
import type {ScreeningHandlers} from '../../ports/Screening';
import {screenCall} from './calls';
import {createChecker} from './checker';
import {liftOutdatedBlocks, warnOfLateScams} from './corrections';
import {createEmergencyWindow} from './emergencyWindow';
import {createOutcomes} from './outcomes';
import {flag, reportFalseAlarm} from './overrides';
import {createPages} from './pages';
import type {Path, ProtectionNeeds} from './path';
import {startPublishing} from './publishing';
import {createTextScreen} from './texts';
import type {Protection} from './types';
import {upkeep} from './upkeep';

export function createProtection(services: ProtectionNeeds): Protection {
  const {core, settings, family, lists, reputation} = services;
  const {lifetime} = core;
  const checker = createChecker(services);
  const outcomes = createOutcomes(services, checker);
  const emergencyWindow = createEmergencyWindow(services);
  const path: Path = {...services, checker, outcomes, emergencyWindow};
  const pages = createPages(path);
  const screenText = createTextScreen(path);

  // Permissions outlive an account, and the next person must not inherit a history.
  const isSignedIn = (): boolean =>
    family.state.getState().phase !== 'signedOut';
  const handlers: ScreeningHandlers = {
    onCall: async call => (isSignedIn() ? screenCall(path, call) : 'allow'),
    onText: async text => (isSignedIn() ? screenText(text) : 'allow'),
    onHost: pages.screenHost,
    onOutgoingCall: async (number, emergency) =>
      isSignedIn()
        ? emergencyWindow.onOutgoingCall(number, emergency)
        : undefined,
  };

  function followCorrections(): void {
    const liftBlocks = upkeep(core, () => liftOutdatedBlocks(path));
    const followUp = upkeep(core, () => warnOfLateScams(path));
    lifetime.follow(lists.state, now => [now.entries], liftBlocks);
    lifetime.follow(
      reputation.state,
      now => [now.watchListShards, now.cacheRevision],
      liftBlocks,
    );
    lifetime.follow(reputation.state, now => [now.watchListShards], followUp);
  }

  return {
    state: emergencyWindow.state,
    handlers,
    load: emergencyWindow.load,
    start() {
      emergencyWindow.start();
      startPublishing(path);
      followCorrections();
      lifetime.onWake(pages.takeStopped);
    },
    async check(typed) {
      const item = parseTyped(typed, settings.state.getState().region);
      if ('problem' in item) {
        return item;
      }
      const result = await checker.check(item.value, {byHand: true});
      return {value: await outcomes.record(outcomes.decide('manual', result))};
    },
    flag: event => flag(path, event),
    reportFalseAlarm: event => reportFalseAlarm(path, event),
  };
}
