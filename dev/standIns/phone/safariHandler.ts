import type {SendNative} from '../../../extensions/safari/nativeMessages';
import type {System} from './systemState';

/** Stands in for SafariHandler.swift. This phone knows its own settings, so it keeps no heartbeat. */
export function simulateSafariHandler(
  system: System,
  now: () => number,
): SendNative {
  let published = system.getState().snapshot;
  let publications = 0;

  return async request => {
    const {snapshot, shards, stoppedPages} = system.getState();
    switch (request.type) {
      case 'snapshot': {
        publications += Number(snapshot !== published);
        published = snapshot;
        const revision = snapshot ? String(publications) : '';
        return snapshot && revision !== request.heldRevision
          ? {revision, text: JSON.stringify(snapshot)}
          : {revision};
      }
      case 'shard':
        return {text: shards[request.index] ?? ''};
      case 'stopped':
        system.setState({
          stoppedPages: [...stoppedPages, {url: request.url, at: now()}],
        });
        return {};
      case 'heartbeat':
        return {};
    }
  };
}
