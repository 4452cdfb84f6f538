import {isRefusal} from '@kithbell/contract/errors';
import type {Device, HealthReport} from '@kithbell/contract/family';
import {HOUR, MINUTE, SECOND} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import {shallow} from 'zustand/vanilla/shallow';
import {oneAtATime} from '../core/oneAtATime';
import type {Needs} from '../Services';
import {nextTick} from '../session/nextTick';

const HEARTBEAT_EVERY = HOUR;
const FIRST_RETRY = SECOND;
const LONGEST_RETRY = MINUTE;

/** This phone as the family sees it. */
export function thisDevice({
  core,
  family,
}: Needs<'family'>): Device | undefined {
  return family.state
    .getState()
    .household?.devices.find(({id}) => id === core.identity.deviceId());
}

function agree(known: HealthReport, report: HealthReport): boolean {
  return (Object.keys(report) as Array<keyof HealthReport>).every(field =>
    shallow(known[field], report[field]),
  );
}

/**
 * Returns a function that sends this phone's health if the family's copy is
 * wrong or old. `read` gives null while there is nothing certain to say.
 */
export function createHealthReporter(
  {core, family}: Needs<'family'>,
  read: () => HealthReport | null,
): () => Promise<void> {
  const {lifetime, server} = core;
  /** The family's copy lags behind what was last sent, until the listener brings it back. */
  let sent: {report: HealthReport; at: Instant; over: Instant} | undefined;
  let inDoubt = false;
  let retryDelay = FIRST_RETRY;
  let cancelRetry: (() => void) | undefined;

  function isKnown(report: HealthReport, device: Device): boolean {
    const known =
      sent?.over === device.lastSeenAt
        ? sent
        : {report: device, at: device.lastSeenAt};
    return (
      !inDoubt &&
      agree(known.report, report) &&
      Math.abs(core.now() - known.at) < HEARTBEAT_EVERY
    );
  }

  const send = oneAtATime(async () => {
    cancelRetry?.();
    await nextTick(core);
    const report = read();
    const device = thisDevice({core, family});
    if (
      !report ||
      !device ||
      !core.ports.network.isOnline() ||
      isKnown(report, device)
    ) {
      return;
    }
    try {
      inDoubt = true;
      await server.call('reportHealth', report);
      inDoubt = false;
      sent = {report, at: core.now(), over: device.lastSeenAt};
      retryDelay = FIRST_RETRY;
    } catch (error) {
      cancelRetry = lifetime.after(retryDelay, send);
      retryDelay = Math.min(retryDelay * 2, LONGEST_RETRY);
      if (isRefusal(error, 'notMember', 'unknownPhone')) {
        lifetime.run(family.refresh);
      }
      throw error;
    }
  });
  return send;
}
