import {onSnapshot, type Query} from 'firebase/firestore';
import {keepListening} from './keepListening';
import type {Lifetime} from './types';

/**
 * Passes on a query's documents, by id, whenever the server confirms them.
 * Offline, Firestore would answer "nothing" from its empty cache. Returns a
 * function that stops it.
 */
export function watchQuery<Stored>(
  lifetime: Lifetime,
  source: Query,
  onDocuments: (documents: Map<string, Stored>) => void,
): () => void {
  return keepListening(lifetime, onError =>
    onSnapshot(
      source,
      // Also reports the server's answer when it is the same as the cache's.
      {includeMetadataChanges: true},
      ({docs, metadata}) => {
        if (!metadata.fromCache) {
          onDocuments(
            new Map(docs.map(each => [each.id, each.data() as Stored])),
          );
        }
      },
      onError,
    ),
  );
}
