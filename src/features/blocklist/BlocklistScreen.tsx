import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {unique} from '../../domain/unique';
import {
  Button,
  EmptyState,
  ListScreen,
  Pills,
  TextField,
} from '../../shared/components';
import {useDates, useHousehold, useServices} from '../../shared/hooks';
import {AddEntrySheet} from '../../shared/lists/AddEntrySheet';
import {BlockGapNote} from '../../shared/lists/BlockGapNote';
import {EntryRow} from './EntryRow';
import {findEntries, type ShownList} from './findEntries';

const LISTS = ['blocked', 'safe'] as const;
const EMPTY_ICON = {
  blocked: 'block',
  safe: 'shieldCheck',
  search: 'search',
} as const;

export function BlocklistScreen(): ReactElement {
  const {t} = useTranslation();
  const {isKid} = useHousehold();
  const dates = useDates();
  const entries = useStore(useServices().lists.state, state => state.entries);
  const [list, setList] = useState<ShownList>('blocked');
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  const query = useDeferredValue(typed);
  const found = useMemo(
    () => findEntries(entries, list, query),
    [entries, list, query],
  );
  const kinds = unique(found.map(({subject}) => subject.kind));
  const emptyBecause = query.trim() ? 'search' : list;

  function showAddition(): void {
    setAdding(false);
    setList('blocked');
    setTyped('');
  }

  return (
    <>
      <ListScreen
        title={t('blocklist.title')}
        header={
          <>
            <TextField
              hideLabel
              icon="search"
              label={t('blocklist.search')}
              placeholder={t('blocklist.search')}
              inputMode="search"
              autoCapitalize="none"
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
            />
            <Pills
              label={t('blocklist.which')}
              options={LISTS.map(value => ({
                value,
                label: t(`blocklist.list.${value}`),
              }))}
              value={list}
              onChange={setList}
            />
            {list === 'blocked' &&
              kinds.map(kind => <BlockGapNote key={kind} kind={kind} />)}
          </>
        }
        items={found}
        keyOf={({id}) => id}
        renderItem={entry => (
          <EntryRow entry={entry} when={dates.ago(entry.createdAt)} />
        )}
        empty={
          <EmptyState
            icon={EMPTY_ICON[emptyBecause]}
            title={t(`blocklist.empty.${emptyBecause}.title`)}
            message={t(`blocklist.empty.${emptyBecause}.message`)}
          />
        }
        footer={
          !isKid && (
            <Button
              icon="add"
              label={t('blocklist.add.title')}
              onPress={() => setAdding(true)}
            />
          )
        }
      />
      <AddEntrySheet
        visible={adding}
        onClose={() => setAdding(false)}
        onAdded={showAddition}
      />
    </>
  );
}
