import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {alertHeadline} from '../../services/alerts/alertHeadline';
import {asksForAnswer} from '../../services/alerts/alertNotice';
import type {InboxAlert} from '../../services/alerts/types';
import {Card, CardHeading, Notice, Stack, Text} from '../../shared/components';
import {useDates, useHousehold} from '../../shared/hooks';
import {alertLook} from '../../shared/verdict/alertLook';
import {VERDICT_LOOK, type Look} from '../../shared/verdict/looks';
import {ReplyNotice} from '../../shared/verdict/ReplyNotice';
import {AlertBadges} from './AlertBadges';
import {
  describeAdvice,
  describeFacts,
  describeResolution,
} from './describeAlert';

const NOTED: Look = {icon: 'message', tone: 'accent'};

export function AlertSummary({alert}: {alert: InboxAlert}): ReactElement {
  const {t} = useTranslation();
  const household = useHousehold();
  const dates = useDates();
  const resolved = alert.state === 'resolved';
  const own = alert.memberId === household.me.id;
  return (
    <>
      <Card testID="alert-summary">
        <CardHeading {...alertLook(alert)}>
          <Stack gap="xs">
            <AlertBadges alert={alert} />
            <Text variant="caption">
              {describeFacts(t, alert, dates.dateTime(alert.createdAt))}
            </Text>
          </Stack>
        </CardHeading>
        <Text variant="figure" role="heading" aria-level={2}>
          {alertHeadline(t, alert, household)}
        </Text>
        {!resolved && !own && (
          <Text>{describeAdvice(t, alert, household.isAdmin)}</Text>
        )}
      </Card>
      {!resolved && own && asksForAnswer(alert) && (
        <ReplyNotice alertId={alert.id} />
      )}
      {resolved && (
        <Notice
          testID="resolution"
          {...(alert.answer ? VERDICT_LOOK[alert.answer] : NOTED)}
          title={describeResolution(
            t,
            alert,
            household.nameOf(alert.resolvedBy),
          )}
          message={alert.note ?? t('inbox.resolve.noNote')}
        />
      )}
    </>
  );
}
