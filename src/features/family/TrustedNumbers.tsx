import {useState, type ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  ActionRow,
  Button,
  RowGroup,
  Section,
} from '../../shared/components';
import {TrustSheet} from '../../shared/family/TrustSheet';
import {useUntrustedRelatives} from '../../shared/family/useUntrustedRelatives';
import {useHousehold, useServices} from '../../shared/hooks';
import {SentEntryRow} from '../../shared/lists/SentEntryRow';
import {useEntries} from '../../shared/lists/useEntries';

export function TrustedNumbers({member}: {member: Member}): ReactElement {
  const {t} = useTranslation();
  const {lists} = useServices();
  const {isAdmin} = useHousehold();
  const entries = useEntries('trusted', member.id);
  const relatives = useUntrustedRelatives(member.id);
  const [adding, setAdding] = useState(false);
  return (
    <Section
      title={t('family.trusted.title')}
      hint={t('family.trusted.hint', {name: member.displayName})}>
      {entries.length > 0 && (
        <RowGroup>
          {entries.map(entry => (
            <SentEntryRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      )}
      {isAdmin && (
        <ActionRow>
          {relatives.map(({id, name, number}) => (
            <ActionButton
              key={id}
              variant="tinted"
              icon="personAdd"
              label={t('family.trusted.relative', {name})}
              action={() => lists.trust(member.id, number, name)}
            />
          ))}
          <Button
            variant="outlined"
            icon="add"
            label={t('family.trusted.add')}
            onPress={() => setAdding(true)}
          />
        </ActionRow>
      )}
      <TrustSheet
        visible={adding}
        memberId={member.id}
        onClose={() => setAdding(false)}
      />
    </Section>
  );
}
