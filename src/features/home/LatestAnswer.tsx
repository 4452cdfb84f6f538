import type {ReactElement} from 'react';
import {DAY} from '@kithbell/contract/time';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {alertHeadline} from '../../services/alerts/alertHeadline';
import {asksForAnswer} from '../../services/alerts/alertNotice';
import {Row} from '../../shared/components';
import {useDates, useHousehold, useNow, useServices} from '../../shared/hooks';

/** Leads to the answer without giving it: away from its subject, "it's safe" could be taken for something newer. */
export function LatestAnswer(): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const household = useHousehold();
  const {me, nameOf} = household;
  const dates = useDates();
  const now = useNow();
  const asked = useStore(useServices().alerts.state, ({alerts}) =>
    alerts.find(alert => alert.memberId === me.id && asksForAnswer(alert)),
  );
  if (
    !asked?.resolvedBy ||
    asked.resolvedBy === me.id ||
    now - asked.createdAt > DAY
  ) {
    return null;
  }
  return (
    <Row
      icon="message"
      title={t('alertNotices.answer.none', {name: nameOf(asked.resolvedBy)})}
      subtitle={`${alertHeadline(t, asked, household)} · ${dates.dateTime(asked.createdAt)}`}
      onPress={() => navigate('AlertDetail', {alertId: asked.id})}
    />
  );
}
