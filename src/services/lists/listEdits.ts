import {Refusal} from '@kithbell/contract/errors';
import type {Member} from '@kithbell/contract/family';
import {editRefusal} from '@kithbell/contract/lists';
import {isEmergency} from '../../domain/emergency';
import type {Subject} from '../../domain/types';
import type {Household} from '../family/types';
import type {Needs} from '../Services';
import {requireAnotherTrusted, requireRoom} from './editChecks';
import {inSameRow} from './entryTable';
import type {ListSync} from './listSync';
import type {Replica} from './replica';
import {appliesTo} from './standing';
import type {ListEntry, ListName, Lists} from './types';

/** The oldest makes way. It only recorded a block, so nothing is let through. */
const MAX_AUTOMATIC_ENTRIES = 500;

type ListEdits = Pick<
  Lists,
  | 'block'
  | 'markSafe'
  | 'trust'
  | 'setOwnNumber'
  | 'remove'
  | 'recordAutoBlock'
  | 'liftAutoBlock'
>;

export function createListEdits(
  {core, settings, family}: Needs<'settings' | 'family'>,
  replica: Replica,
  sync: ListSync,
): ListEdits {
  function household(): Household {
    const known = family.state.getState().household;
    if (!known) {
      throw new Refusal('notMember');
    }
    return known;
  }

  const me = (): Member => household().me;

  function newEntry(
    list: ListName,
    {kind, value}: Subject,
    fields: Partial<ListEntry> = {},
  ): ListEntry {
    return {
      list,
      owner: me().id,
      subject: {kind, value},
      label: '',
      source: 'user',
      addedBy: me().id,
      createdAt: core.now(),
      ...fields,
      id: core.newId(),
      revision: null,
    };
  }

  const rowOf = (entry: ListEntry): ListEntry[] =>
    replica.about(entry.subject).filter(other => inSameRow(other, entry));

  const automatic = (subject: Subject): ListEntry[] =>
    replica.about(subject).filter(({source}) => source === 'auto');

  const madeForMyself = (list: ListName, subject: Subject): ListEntry[] =>
    replica
      .about(subject)
      .filter(entry => entry.list === list)
      .filter(({owner, addedBy}) => owner === me().id && addedBy === owner);

  const isHeld = (entry: ListEntry): boolean =>
    rowOf(entry).some(
      ({source, addedBy, label}) =>
        source === entry.source &&
        addedBy === entry.addedBy &&
        label === entry.label,
    );

  async function change(add: ListEntry[], remove: ListEntry[]): Promise<void> {
    const refusal = [...add, ...remove]
      .map(entry => editRefusal(me(), entry))
      .find(Boolean);
    if (refusal) {
      throw new Refusal(refusal);
    }
    const additions = add.filter(entry => !isHeld(entry));
    additions.forEach(entry => requireRoom(household(), replica, entry));
    remove.forEach(replica.withdraw);
    additions.forEach(replica.put);

    // Kid mode depends on the server's count of trusted numbers.
    const trusted = [...add, ...remove].filter(({list}) => list === 'trusted');
    await Promise.all([
      replica.save(),
      trusted.length > 0 ? sync.confirm(trusted) : sync.send(),
    ]);
  }

  return {
    async block(subject, owner = me().id) {
      if (isEmergency(subject, settings.state.getState().region)) {
        throw new Refusal('emergencyNumber');
      }
      const replaced = appliesTo({owner}, me().id)
        ? [...madeForMyself('safe', subject), ...automatic(subject)]
        : [];
      await change([newEntry('blocked', subject, {owner})], replaced);
    },
    async markSafe(subject) {
      await change(
        [newEntry('safe', subject)],
        madeForMyself('blocked', subject),
      );
    },
    async trust(owner, value, typedLabel) {
      const label = typedLabel.trim();
      const entry = newEntry(
        'trusted',
        {kind: 'number', value},
        {owner, label},
      );
      await change(
        [entry],
        rowOf(entry).filter(old => old.label !== label),
      );
    },
    async setOwnNumber(value) {
      const replaced = [...replica.rows('ownNumber').values()]
        .filter(
          ({owner, subject}) => owner === me().id && subject.value !== value,
        )
        .flatMap(rowOf);
      await change([newEntry('ownNumber', {kind: 'number', value})], replaced);
    },
    async remove(entryId) {
      const entry = replica.find(entryId);
      if (!entry) {
        throw new Refusal('notFound');
      }
      if (entry.list === 'trusted' && !editRefusal(me(), entry)) {
        requireAnotherTrusted(household(), replica, entry);
      }
      const removed = rowOf(entry);
      const marks =
        entry.source === 'auto' ? [newEntry('safe', entry.subject)] : [];
      await change(marks, removed);
      return () =>
        change(
          removed.map(old => newEntry(old.list, old.subject, old)),
          marks.flatMap(rowOf),
        );
    },
    async recordAutoBlock(subject) {
      if (replica.about(subject).some(entry => appliesTo(entry, me().id))) {
        return;
      }
      if (replica.automatic.size >= MAX_AUTOMATIC_ENTRIES) {
        replica.withdraw(
          [...replica.automatic.values()].reduce((oldest, entry) =>
            entry.createdAt < oldest.createdAt ? entry : oldest,
          ),
        );
      }
      replica.put(newEntry('blocked', subject, {source: 'auto'}));
      await replica.save();
    },
    async liftAutoBlock(subject) {
      const lifted = automatic(subject);
      if (lifted.length > 0) {
        lifted.forEach(replica.withdraw);
        await replica.save();
      }
    },
  };
}
