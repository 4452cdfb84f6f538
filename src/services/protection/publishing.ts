import {CAPABILITIES} from '../../domain/capabilities';
import {SNAPSHOT_VERSION, type ProtectionSnapshot} from '../../domain/snapshot';
import {warns} from '../../domain/verdicts';
import {callTableOf} from './callTable';
import {ownLists} from './ownLists';
import {filtersWeb} from './pages';
import type {Path} from './path';
import {upkeep} from './upkeep';

function snapshotOf(path: Path): ProtectionSnapshot {
  const {region, language} = path.settings.state.getState();
  const {watchListUpdatedAt, directory} = path.reputation.state.getState();
  return {
    ...ownLists(path),
    version: SNAPSHOT_VERSION,
    mode: path.lists.state.getState().activeMode,
    region,
    language,
    webFilter: filtersWeb(path),
    answers: path.reputation.cachedAnswers(),
    watchListUpdatedAt,
    directory: [...directory],
  };
}

function callTablePublisher(path: Path): () => Promise<void> {
  let published = '';
  return async () => {
    const table = await callTableOf(path);
    const text = JSON.stringify(table);
    // iOS reloads its whole call directory for each table.
    if (text !== published && !path.core.lifetime.ended) {
      await path.core.ports.screening.publishCallTable(table);
      published = text;
    }
  };
}

function snapshotPublisher(path: Path): () => Promise<void> {
  let published: readonly string[] = [];
  return async () => {
    const shards = path.reputation.state.getState().watchListShards;
    const changed = [...shards.entries()].filter(
      ([index, shard]) => shard !== published[index],
    );
    await path.core.ports.screening.publishSnapshot(
      snapshotOf(path),
      Object.fromEntries(changed),
    );
    published = shards;
  };
}

/** Keeps native code, which cannot always ask, in step with what the app knows. */
export function startPublishing(path: Path): void {
  const {core, settings, family, lists, alerts, reputation, activity} = path;
  const {lifetime, ports} = core;
  const whileInFamily = (work: () => Promise<void>): (() => void) =>
    upkeep(core, async () =>
      family.state.getState().household ? work() : undefined,
    );

  const publishTable = whileInFamily(callTablePublisher(path));
  const forgetHosts = whileInFamily(() => ports.screening.forgetHosts());
  const publishers = CAPABILITIES[ports.phone.platform].checksInExtensions
    ? [publishTable, whileInFamily(snapshotPublisher(path))]
    : [publishTable, forgetHosts];
  const publishAll = (): void => publishers.forEach(publish => publish());

  lifetime.follow(
    lists.state,
    now => [now.entries, now.activeMode],
    publishAll,
  );
  lifetime.follow(
    settings.state,
    now => [now.region, now.language],
    publishAll,
  );
  lifetime.follow(
    family.state,
    now => now.household?.family.planId,
    publishAll,
  );
  lifetime.follow(
    reputation.state,
    now => [now.watchListShards, now.directory, now.cacheRevision],
    publishAll,
  );
  lifetime.follow(
    path.emergencyWindow.state,
    now => now.emergencyUntil,
    publishTable,
  );
  lifetime.follow(
    alerts.state,
    now => now.alerts.map(({details}) => details?.target?.value),
    publishTable,
  );
  lifetime.follow(
    activity.state,
    now => now.events.find(({result}) => warns(result))?.id,
    publishTable,
  );
  // This also tries again after a failure.
  lifetime.onWake(publishAll);
}
