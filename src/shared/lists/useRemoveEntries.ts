import {WHOLE_FAMILY} from '@kithbell/contract/lists';
import {useTranslation} from 'react-i18next';
import {formatSubject} from '../../domain/subjects';
import type {ListEntry} from '../../services/lists/types';
import {useToast} from '../components';
import {useAction, useRegion, useServices} from '../hooks';
import {useConfirmTrust} from './useConfirmTrust';

type Undo = () => Promise<void>;

/** Takes one subject's entries off a list, says so, and offers to put them back. */
export function useRemoveEntries(): (
  entries: readonly ListEntry[],
) => Promise<void> {
  const {t} = useTranslation();
  const {lists} = useServices();
  const toast = useToast();
  const region = useRegion();
  const confirmTrust = useConfirmTrust();
  const restore = useAction((undos: Undo[]) =>
    Promise.all(undos.map(undo => undo())),
  );
  return async entries => {
    const [first] = entries;
    // Lifting an automatic block also marks its subject safe.
    const trusts = entries.some(({source}) => source === 'auto');
    if (!first || (trusts && !(await confirmTrust(first.subject)))) {
      return;
    }
    const undos = await Promise.all(entries.map(({id}) => lists.remove(id)));
    const forFamily = entries.some(({owner}) => owner === WHOLE_FAMILY);
    const unblocked = forFamily ? 'unblockedForFamily' : 'unblocked';
    const outcomes = {
      blocked: `blocklist.${unblocked}`,
      safe: 'blocklist.unmarked',
      trusted: 'family.trusted.removed',
      ownNumber: 'settings.number.removed',
    } as const;
    toast({
      message: t(outcomes[first.list], {
        subject: formatSubject(first.subject, region),
      }),
      onUndo: () => restore.run(undos),
    });
  };
}
