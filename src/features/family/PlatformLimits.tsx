import type {ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {phonesOf, type Roster} from '@kithbell/contract/roster';
import {useTranslation} from 'react-i18next';
import {CAPABILITIES, type LimitCode} from '../../domain/capabilities';
import {unique} from '../../domain/unique';
import {Row, RowGroup, Section, Text} from '../../shared/components';
import {useHousehold} from '../../shared/hooks';

function limitsOf(roster: Roster, {id, mode}: Member): LimitCode[] {
  return phonesOf(roster, id)
    .map(({platform}) => CAPABILITIES[platform])
    .flatMap(({kid, channels}) => [
      ...(mode === 'kid' ? Object.values(kid) : []),
      ...Object.values(channels),
    ])
    .flatMap(({limits}) => limits);
}

/** What these members' phones don't let the app do, and what to do instead. */
export function PlatformLimits({
  members,
}: {
  members: Member[];
}): ReactElement | null {
  const {t} = useTranslation();
  const household = useHousehold();
  const limits = unique(members.flatMap(member => limitsOf(household, member)));
  const namesWith = (limit: LimitCode): string =>
    members
      .filter(member => limitsOf(household, member).includes(limit))
      .map(({displayName}) => displayName)
      .join(', ');
  return limits.length > 0 ? (
    <Section title={t('family.limits')}>
      <RowGroup>
        {limits.map(limit => (
          <Row
            key={limit}
            title={t(`coverage.limit.${limit}.title`)}
            subtitle={t(`coverage.limit.${limit}.instead`)}>
            {members.length > 1 && (
              <Text variant="tag">{namesWith(limit)}</Text>
            )}
          </Row>
        ))}
      </RowGroup>
    </Section>
  ) : null;
}
