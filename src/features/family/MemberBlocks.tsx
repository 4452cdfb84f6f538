import {useState, type ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/routes';
import {Button, Row, RowGroup, Section} from '../../shared/components';
import {AddEntrySheet} from '../../shared/lists/AddEntrySheet';
import {SentEntryRow} from '../../shared/lists/SentEntryRow';
import {useEntries} from '../../shared/lists/useEntries';

const NEWEST_SHOWN = 3;

export function MemberBlocks({member}: {member: Member}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const entries = useEntries('blocked', member.id);
  const [adding, setAdding] = useState(false);
  const close = (): void => setAdding(false);
  const name = member.displayName;
  return (
    <Section title={t('family.blocks.title', {name})}>
      {entries.length > 0 && (
        <RowGroup>
          {entries.slice(0, NEWEST_SHOWN).map(entry => (
            <SentEntryRow key={entry.id} entry={entry} />
          ))}
          {entries.length > NEWEST_SHOWN && (
            <Row
              title={t('family.blocks.all', {total: entries.length})}
              onPress={() => navigate('Blocklist')}
            />
          )}
        </RowGroup>
      )}
      <Button
        variant="outlined"
        icon="block"
        label={t('family.blocks.add', {name})}
        onPress={() => setAdding(true)}
      />
      <AddEntrySheet
        visible={adding}
        memberId={member.id}
        onClose={close}
        onAdded={close}
      />
    </Section>
  );
}
