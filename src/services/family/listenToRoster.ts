import {
  familyPaths,
  type Device,
  type Family,
  type Member,
} from '@kithbell/contract/family';
import {inOrder, type Roster} from '@kithbell/contract/roster';
import {
  collection,
  doc,
  onSnapshot,
  onSnapshotsInSync,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type {Place} from './listenWhileActive';

export interface RosterListener {
  /** Null once the server has taken this account out of the family. */
  onRoster(roster: Roster | null): void;
  onError(): void;
}

const WITH_METADATA = {includeMetadataChanges: true};

/**
 * Passes on only what the server has confirmed, since Firestore's cache is
 * empty after a restart and would look like an empty family. Returns a function
 * that stops listening.
 */
export function listenToRoster(
  db: Firestore,
  {familyId, userId}: Place,
  {onRoster, onError}: RosterListener,
): () => void {
  const families = doc(db, familyPaths.family(familyId)).parent;
  const parts: Partial<Roster> = {};
  let changed = false;

  function watch<Stored>(
    source: Query,
    take: (confirmed: Stored[] | undefined) => void,
  ): () => void {
    return onSnapshot(
      source,
      WITH_METADATA,
      ({docs, metadata}) => {
        take(
          metadata.fromCache
            ? undefined
            : docs.map(each => each.data() as Stored),
        );
        changed = true;
      },
      onError,
    );
  }

  // A removal changes several documents, and nobody may see half of it.
  function publishTogether(): void {
    const {family, members, devices} = parts;
    if (changed && family && members && devices) {
      changed = false;
      onRoster(inOrder({family, members, devices}));
    }
  }

  const stops = [
    onSnapshot(
      doc(db, familyPaths.membership(userId)),
      WITH_METADATA,
      membership => {
        if (!membership.metadata.fromCache && !membership.exists()) {
          onRoster(null);
        }
      },
      onError,
    ),
    watch<Family>(
      query(families, where('id', '==', familyId)),
      found => (parts.family = found?.[0]),
    ),
    watch<Member>(
      collection(db, familyPaths.members(familyId)),
      members => (parts.members = members),
    ),
    watch<Device>(
      collection(db, familyPaths.devices(familyId)),
      devices => (parts.devices = devices),
    ),
    onSnapshotsInSync(db, publishTogether),
  ];
  return () => stops.forEach(stop => stop());
}
