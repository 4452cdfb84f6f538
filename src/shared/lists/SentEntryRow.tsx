import type {ReactElement} from 'react';
import {editRefusal} from '@kithbell/contract/lists';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {formatSubject} from '../../domain/subjects';
import type {ListEntry} from '../../services/lists/types';
import {IconButton, Row} from '../components';
import {useAction, useHousehold, useRegion, useServices} from '../hooks';
import {deliveryBadge} from './deliveryBadge';
import {useRemoveEntries} from './useRemoveEntries';

interface Props {
  entry: ListEntry;
  subtitle?: string;
}

/** A block or a trusted number that was made for other people's phones. */
export function SentEntryRow({entry, subtitle}: Props): ReactElement {
  const {t} = useTranslation();
  const {lists} = useServices();
  const {me} = useHousehold();
  const subject = formatSubject(entry.subject, useRegion());
  const delivery = useStore(lists.state, () => lists.delivery(entry));
  const removeEntries = useRemoveEntries();
  const remove = useAction(() => removeEntries([entry]));
  return (
    <Row
      testID={`${entry.list}-entry`}
      title={entry.label || subject}
      subtitle={[entry.label && subject, subtitle].filter(Boolean).join(' · ')}
      badge={deliveryBadge(t, delivery)}
      trailing={
        !editRefusal(me, entry) && (
          <IconButton
            icon="trash"
            label={t('blocklist.remove', {subject: entry.label || subject})}
            onPress={remove.run}
          />
        )
      }
    />
  );
}
