import {Refusal, type RefusalCode} from '@kithbell/contract/errors';
import {familyPaths, type Member} from '@kithbell/contract/family';
import {
  editRefusal,
  LIST_LIMITS,
  WHOLE_FAMILY,
  type ListEditor,
  type ListOutcome,
  type SealedEntry,
} from '@kithbell/contract/lists';
import {requireMember, requireVouched} from '../core/access';
import type {Handler} from '../core/types';
import {requireCurrentKey} from '../keys/requireCurrentKey';
import {listTransaction} from './listTransaction';
import {openLists, type ListWriter, type NewEntry} from './listWriter';
import {deleteOldTombstones} from './tombstones';

interface Edit {
  editor: ListEditor;
  lists: ListWriter;
  /** Copies, whose `trustedNumberCount` follows the edit. */
  members: Map<string, Member>;
  outcome: ListOutcome;
}

function countTrusted({members}: Edit, entry: NewEntry, by: number): void {
  const owner = members.get(entry.owner);
  if (owner && entry.list === 'trusted') {
    owner.trustedNumberCount += by;
  }
}

function accessRefusal(
  editor: ListEditor,
  entry: NewEntry,
): RefusalCode | null {
  const anothers = entry.personal && entry.owner !== editor.id;
  return editRefusal(editor, entry) ?? (anothers ? 'notAllowed' : null);
}

function roomRefusal(
  {lists, members}: Edit,
  {list, owner}: NewEntry,
): RefusalCode | null {
  if (owner !== WHOLE_FAMILY && !members.has(owner)) {
    return 'notFound';
  }
  return lists.count(list) < LIST_LIMITS[list] ? null : 'listFull';
}

/** After a fresh start, the only readable copy may be on another adult's phone or on the child's. */
function mayRestore(editor: ListEditor, entry: SealedEntry): boolean {
  const isEntrusted =
    entry.list === 'trusted' ? editor.role === 'admin' : editor.mode !== 'kid';
  return entry.stranded && (isEntrusted || entry.owner === editor.id);
}

function addEntry(edit: Edit, entry: NewEntry): void {
  const {editor, lists, outcome} = edit;
  const stored = lists.stored(entry.id);
  if (stored && !stored.removed) {
    outcome.added[entry.id] = mayRestore(editor, stored)
      ? lists.restore(stored, entry)
      : stored.addedRevision;
    return;
  }
  const refusal = stored
    ? 'notFound'
    : (accessRefusal(editor, entry) ?? roomRefusal(edit, entry));
  if (refusal) {
    outcome.refused[entry.id] = refusal;
  } else {
    outcome.added[entry.id] = lists.add(entry);
    countTrusted(edit, entry, 1);
  }
}

function removeEntries(edit: Edit, ids: string[]): void {
  const {editor, lists, members, outcome} = edit;
  const entries = ids
    .map(lists.stored)
    .filter(entry => entry?.removed === false);
  const trusted = entries.filter(({list}) => list === 'trusted');
  const leftWithNone = [...members.values()].filter(
    ({id, mode, trustedNumberCount}) =>
      mode === 'kid' &&
      trusted.filter(({owner}) => owner === id).length >= trustedNumberCount,
  );

  for (const entry of entries) {
    const needed =
      entry.list === 'trusted' &&
      leftWithNone.some(({id}) => id === entry.owner);
    const refusal =
      accessRefusal(editor, entry) ?? (needed && 'kidNeedsTrustedNumber');
    if (refusal) {
      outcome.refused[entry.id] = refusal;
    } else {
      lists.remove(entry.id);
      countTrusted(edit, entry, -1);
    }
  }
  // An addition that timed out on the phone may still be on its way.
  ids.filter(id => !lists.stored(id)).forEach(lists.remove);
}

export const changeLists: Handler<'changeLists'> = async (
  {add, remove},
  caller,
  {db},
) => {
  const editor = await requireMember(db, caller);
  requireVouched(editor);
  const {familyId, memberId} = editor;
  const ids = [...new Set([...add.map(({id}) => id), ...remove])];
  const keyVersions = [...new Set(add.map(({keyVersion}) => keyVersion))];

  const saved = await listTransaction(db, async transaction => {
    const [{docs: memberDocuments}] = await Promise.all([
      transaction.get(db.collection(familyPaths.members(familyId))),
      ...keyVersions.map(version =>
        requireCurrentKey(db, familyId, version, transaction),
      ),
    ]);
    const members = new Map(
      memberDocuments.map(each => [each.id, each.data() as Member]),
    );
    const me = members.get(memberId);
    if (!me) {
      throw new Refusal('notMember');
    }
    const edit: Edit = {
      editor: me,
      // Read last, which leaves another editor the least time to get in first.
      lists: await openLists(db, transaction, familyId, ids),
      members,
      outcome: {added: {}, refused: {}},
    };

    add.forEach(entry => addEntry(edit, entry));
    removeEntries(edit, [...new Set(remove)]);

    const revision = edit.lists.save();
    for (const document of memberDocuments) {
      const trustedNumberCount = members.get(document.id)?.trustedNumberCount;
      if (trustedNumberCount !== document.get('trustedNumberCount')) {
        transaction.update(document.ref, {trustedNumberCount});
      }
    }
    return {outcome: edit.outcome, revision};
  });
  await deleteOldTombstones(db, familyId, saved.revision);
  return saved.outcome;
};
