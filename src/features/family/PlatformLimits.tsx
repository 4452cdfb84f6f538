import {useState, type ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {phonesOf, type Roster} from '@kithbell/contract/roster';
import {useTranslation} from 'react-i18next';
import {CAPABILITIES, type LimitCode} from '../../domain/capabilities';
import {unique} from '../../domain/unique';
import {Row, RowGroup, Sheet, Text} from '../../shared/components';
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
  const [open, setOpen] = useState(false);
  return limits.length > 0 ? (
    <>
      <Row
        icon="info"
        tone="neutral"
        title={t('family.limits.title')}
        subtitle={t('family.limits.line')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('family.limits.title')}
        onClose={() => setOpen(false)}>
        <RowGroup>
          {limits.map(limit => {
            const names = members
              .filter(member => limitsOf(household, member).includes(limit))
              .map(({displayName}) => displayName);
            return (
              <Row
                key={limit}
                title={t(`coverage.limit.${limit}.title`)}
                subtitle={t(`coverage.limit.${limit}.instead`)}>
                {names.length < members.length && (
                  <Text variant="tag">{names.join(', ')}</Text>
                )}
              </Row>
            );
          })}
        </RowGroup>
      </Sheet>
    </>
  ) : null;
}
