import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {alertHeadline} from '../../services/alerts/alertHeadline';
import {Row, RowGroup, Section} from '../../shared/components';
import {useDates, useHousehold, useNow, useServices} from '../../shared/hooks';
import {alertLook} from '../../shared/verdict/alertLook';
import {relativesInNeed} from './relativesInNeed';

/** Without this, "You're protected" would read as "everyone is fine". */
export function FamilyNeeds(): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const household = useHousehold();
  const dates = useDates();
  const inbox = useStore(useServices().alerts.state, state => state.alerts);
  const relatives = relativesInNeed(household, inbox, useNow());
  if (relatives.length === 0) {
    return null;
  }
  const alertRows = relatives.flatMap(({alerts: [alert, ...others]}) => {
    if (!alert) {
      return [];
    }
    const when = dates.dateTime(alert.createdAt);
    return (
      <Row
        key={alert.id}
        testID="family-need"
        {...alertLook(alert)}
        title={alertHeadline(t, alert, household)}
        subtitle={
          others.length > 0
            ? t('home.needs.andMore', {when, count: others.length})
            : when
        }
        onPress={() => navigate('AlertDetail', {alertId: alert.id})}
      />
    );
  });
  const gapRows = relatives.flatMap(({member: {id, displayName}, gap}) =>
    gap ? (
      <Row
        key={id}
        testID="family-need"
        icon="shieldAlert"
        tone="warning"
        title={t(`home.needs.${gap}`, {name: displayName})}
        subtitle={t(`family.concern.${gap}.other`, {name: displayName})}
        onPress={() => navigate('MemberSettings', {memberId: id})}
      />
    ) : (
      []
    ),
  );
  return (
    <Section title={t('home.needs.title')}>
      <RowGroup>{[...alertRows, ...gapRows]}</RowGroup>
    </Section>
  );
}
