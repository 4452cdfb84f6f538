import type {ReactElement} from 'react';
import {editRefusal, WHOLE_FAMILY} from '@kithbell/contract/lists';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {formatSubject} from '../../domain/subjects';
import type {ListEntry} from '../../services/lists/types';
import {Badge, IconButton, Row, Stack} from '../../shared/components';
import {
  useAction,
  useHousehold,
  useRegion,
  useServices,
} from '../../shared/hooks';
import {useRemoveEntries} from '../../shared/lists/useRemoveEntries';
import {SUBJECT_ICON} from '../../shared/verdict/looks';
import {SwipeToRemove} from './SwipeToRemove';

interface Props {
  entry: ListEntry;
  /** How long ago it was added, in words. */
  when: string;
}

export function EntryRow({entry, when}: Props): ReactElement {
  const {t} = useTranslation();
  const {lists} = useServices();
  const {me, nameOf} = useHousehold();
  const removeEntries = useRemoveEntries();
  const remove = useAction(() => removeEntries([entry]));
  const pending = useStore(
    lists.state,
    () => lists.delivery(entry) === 'pending',
  );
  const subject = formatSubject(entry.subject, useRegion());
  const person = entry.addedBy === me.id ? 'you' : 'other';
  const removable = !editRefusal(me, entry);
  const forOthers = entry.owner !== me.id;

  const row = (
    <Row
      testID="list-entry"
      icon={SUBJECT_ICON[entry.subject.kind]}
      tone={entry.list === 'safe' ? 'good' : 'danger'}
      title={subject}
      subtitle={t(
        `blocklist.addedBy.${entry.source === 'auto' ? 'auto' : person}`,
        {name: nameOf(entry.addedBy), when},
      )}
      trailing={
        removable && (
          <IconButton
            icon="trash"
            label={t('blocklist.remove', {subject})}
            onPress={remove.run}
          />
        )
      }>
      {(forOthers || pending) && (
        <Stack row wrap gap="xs">
          {forOthers && (
            <Badge
              tone="accent"
              icon="family"
              label={
                entry.owner === WHOLE_FAMILY
                  ? t('blocklist.wholeFamily')
                  : t('blocklist.forMember', {name: nameOf(entry.owner)})
              }
            />
          )}
          {pending && <Badge icon="clock" label={t('blocklist.pending')} />}
        </Stack>
      )}
    </Row>
  );
  return removable ? (
    <SwipeToRemove onRemove={remove.run}>{row}</SwipeToRemove>
  ) : (
    row
  );
}
