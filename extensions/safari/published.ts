import type {ProtectionSnapshot} from '../../src/domain/snapshot';
import {parseSnapshot} from '../parseSnapshot';
import type {SendNative} from './nativeMessages';

export interface Published {
  revision: string;
  snapshot: ProtectionSnapshot;
  shard(index: number): Promise<string>;
}

/** Reads what the app last published, and fetches it again only after a change. Null while there is nothing. */
export function createPublishedReader(
  send: SendNative,
): () => Promise<Published | null> {
  let latest: Published | null = null;

  function hold(revision: string, json: string): Published {
    const shards: string[] = [];
    return {
      revision,
      snapshot: parseSnapshot(json),
      shard: async index =>
        (shards[index] ??= (await send({type: 'shard', index})).text ?? ''),
    };
  }

  return async () => {
    const held = latest;
    const {revision, text} = await send({
      type: 'snapshot',
      heldRevision: held?.revision ?? '',
    });
    if (held && revision === held.revision) {
      return held;
    }
    latest = revision && text ? hold(revision, text) : null;
    return latest;
  };
}
