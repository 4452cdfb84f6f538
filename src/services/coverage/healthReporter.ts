import {isRefusal} from '@kithbell/contract/errors';
import type {Device, HealthReport} from '@kithbell/contract/family';
import {HOUR} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import {shallow} from 'zustand/vanilla/shallow';
import {keepTrying} from '../core/keepTrying';
import {thisDevice} from '../family/thisDevice';
import type {Needs} from '../Services';

const HEARTBEAT_EVERY = HOUR;

function agree(known: HealthReport, report: HealthReport): boolean {
  return (Object.keys(report) as Array<keyof HealthReport>).every(field =>
    shallow(known[field], report[field]),
  );
}

/**
 * Returns a function that sends this phone's health if the family's copy is
 * wrong or old.
 */
export function createHealthReporter(
  {core, family}: Needs<'family'>,
  read: () => Promise<HealthReport>,
): () => Promise<void> {
  const {lifetime, server} = core;
  /** The family's copy lags behind what was last sent, until the listener brings it back. */
  let sent: {report: HealthReport; at: Instant; over: Instant} | undefined;
  let inDoubt = false;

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

  return keepTrying(lifetime, async () => {
    const report = await read();
    const device = thisDevice({core, family});
    if (!device || !core.ports.network.isOnline() || isKnown(report, device)) {
      return;
    }
    try {
      inDoubt = true;
      await server.call('reportHealth', report);
      inDoubt = false;
      sent = {report, at: core.now(), over: device.lastSeenAt};
    } catch (error) {
      if (isRefusal(error, 'notMember', 'unknownPhone')) {
        lifetime.run(family.refresh);
      }
      throw error;
    }
  });
}
