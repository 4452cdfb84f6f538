import type {HealthReport} from '@kithbell/contract/family';
import {MINUTE} from '@kithbell/contract/time';
import type {Mode} from '@kithbell/contract/vocabulary';
import {createStore} from 'zustand/vanilla';
import type {PermissionKind} from '../../ports/Permissions';
import {unique} from '../../domain/unique';
import {arrayOf, isString} from '../core/guards';
import {oneAtATime} from '../core/oneAtATime';
import {thisDevice} from '../family/thisDevice';
import type {Needs} from '../Services';
import {createBackgroundWorker} from './backgroundWork';
import {coverageOf, type Duty} from './channels';
import {createHealthReporter} from './healthReporter';
import type {Coverage, CoverageState} from './types';

const SKIPPED = 'skippedPermissions';
/** The system does not announce every permission that it takes away. */
const CHECK_EVERY = 15 * MINUTE;

const UNKNOWN: CoverageState = {
  steps: [],
  channels: {call: 'unconfirmed', sms: 'unconfirmed', web: 'unconfirmed'},
  webFilter: 'stopped',
  alertsWhileClosed: false,
};

export function createCoverage(
  needs: Needs<'settings' | 'family' | 'lists'>,
): Coverage {
  const {core, settings, family, lists} = needs;
  const {data, lifetime} = core;
  const {permissions, phone, push} = core.ports;
  const state = createStore(() => UNKNOWN);
  const report = createHealthReporter(needs, readHealth);
  const background = createBackgroundWorker(needs, state);
  let appliedMode: Mode | null = null;
  let skipped: string[] = [];
  let pushToken = '';

  function duty(): Duty {
    return {
      platform: phone.platform,
      mode: lists.state.getState().activeMode,
      planId: family.state.getState().household?.family.planId ?? 'free',
    };
  }

  async function readHealth(): Promise<HealthReport> {
    await background.filterStartUp();
    const {steps, channels, alertsWhileClosed} = state.getState();
    const granted = (wanted: PermissionKind): boolean =>
      steps.some(({kind, status}) => kind === wanted && status === 'granted');
    return {
      pushToken,
      permissions: {
        call: granted('call'),
        sms: granted('sms'),
        web: granted('web'),
        notify: granted('notify'),
      },
      channels,
      alertsWhileClosed:
        alertsWhileClosed &&
        settings.state.getState().notifications.familyAlerts,
      appliedMode,
      appliedListRevision: lists.state.getState().appliedRevision,
    };
  }

  function publish(coverage: CoverageState, {mode}: Duty): void {
    appliedMode = mode;
    if (JSON.stringify(coverage) !== JSON.stringify(state.getState())) {
      state.setState(coverage, true);
    }
    lifetime.run(report);
  }

  const inspect = oneAtATime(async () => {
    const current = duty();
    let coverage = UNKNOWN;
    try {
      const applying = background.apply(current, await permissions.status());
      // Work that would not start is logged, and shows in the status below.
      await applying.catch(() => lifetime.run(() => applying));
      const status = await permissions.status();
      coverage = coverageOf(current, status, skipped, pushToken !== '');
    } finally {
      publish(coverage, current);
    }
  });

  function restartAndInspect(): Promise<void> {
    background.askAgain();
    return inspect();
  }

  async function registerForPush(): Promise<void> {
    if (push && family.state.getState().phase === 'active') {
      pushToken = await push.register();
      await inspect();
    }
  }

  async function setSkipped(kinds: string[]): Promise<void> {
    skipped = kinds;
    await Promise.all([inspect(), data.write({[SKIPPED]: kinds})]);
  }

  return {
    state,
    async load() {
      skipped = (await data.read(SKIPPED, arrayOf(isString))) ?? [];
      // Until the gateway answers, the token that the family has is the best there is.
      pushToken = (push && thisDevice(needs)?.pushToken) ?? '';
    },
    start() {
      const inspectSoon = (): void => lifetime.run(inspect);
      lifetime.onEnd(permissions.onChange(inspectSoon));
      lifetime.onEnd(family.state.subscribe(inspectSoon));
      lifetime.onEnd(settings.state.subscribe(inspectSoon));
      lifetime.follow(
        lists.state,
        ({activeMode, appliedRevision}) => [activeMode, appliedRevision],
        inspectSoon,
      );
      lifetime.follow(
        family.state,
        ({phase}) => phase,
        () => lifetime.run(registerForPush),
      );
      lifetime.onWake(registerForPush);
      lifetime.onWake(restartAndInspect);
      lifetime.every(CHECK_EVERY, restartAndInspect);
    },
    async request(kind) {
      await permissions.request(kind);
      background.askAgain();
      await setSkipped(skipped.filter(other => other !== kind));
    },
    skip: kind => setSkipped(unique([...skipped, kind])),
    async openSettings(kind) {
      await permissions.openSettings(kind);
      await restartAndInspect();
    },
  };
}
