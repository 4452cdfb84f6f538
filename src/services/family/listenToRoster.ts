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
  type SnapshotMetadata,
} from 'firebase/firestore';

export interface RosterListener {
  /** Null once the server has taken this account out of the family. */
  onRoster(roster: Roster | null): void;
  onError(): void;
}

const WITH_METADATA = {includeMetadataChanges: true};

/**
 * Passes on only what the server has confirmed, since Firestore's cache is
 * empty after a restart and would look like an empty family. Returns a function
 * that stops listening, as an error also does.
 */
export function listenToRoster(
  db: Firestore,
  {familyId, userId}: {familyId: string; userId: string},
  {onRoster, onError}: RosterListener,
): () => void {
  const families = doc(db, familyPaths.family(familyId)).parent;
  const parts: Partial<Roster> = {};
  let changed = false;

  function take<Part extends keyof Roster>(
    part: Part,
    {fromCache}: SnapshotMetadata,
    value: Roster[Part] | undefined,
  ): void {
    parts[part] = fromCache ? undefined : value;
    changed = true;
  }

  // A removal changes several documents, and nobody may see half of it.
  function publishTogether(): void {
    const {family, members, devices} = parts;
    if (changed && family && members && devices) {
      changed = false;
      onRoster(inOrder({family, members, devices}));
    }
  }

  function stop(): void {
    stops.forEach(stopOne => stopOne());
  }

  function fail(): void {
    stop();
    onError();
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
      fail,
    ),
    onSnapshot(
      query(families, where('id', '==', familyId)),
      WITH_METADATA,
      family =>
        take(
          'family',
          family.metadata,
          family.docs[0]?.data() as Family | undefined,
        ),
      fail,
    ),
    onSnapshot(
      collection(db, familyPaths.members(familyId)),
      WITH_METADATA,
      ({metadata, docs}) =>
        take(
          'members',
          metadata,
          docs.map(member => member.data() as Member),
        ),
      fail,
    ),
    onSnapshot(
      collection(db, familyPaths.devices(familyId)),
      WITH_METADATA,
      ({metadata, docs}) =>
        take(
          'devices',
          metadata,
          docs.map(device => device.data() as Device),
        ),
      fail,
    ),
    onSnapshotsInSync(db, publishTogether),
  ];
  return stop;
}
