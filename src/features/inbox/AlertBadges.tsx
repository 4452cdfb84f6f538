import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {InboxAlert} from '../../services/alerts/types';
import {Badge, Stack} from '../../shared/components';
import {VerdictBadge} from '../../shared/verdict/VerdictBadge';
import {isAboutAnItem} from '../../shared/verdict/alertLook';

const STATE_LOOK = {
  unsent: {icon: 'clock', tone: 'warning'},
  new: {icon: 'bell', tone: 'accent'},
  seen: {icon: 'eye', tone: 'neutral'},
  resolved: {icon: 'check', tone: 'good'},
} as const;

export function AlertBadges({alert}: {alert: InboxAlert}): ReactElement {
  const {t} = useTranslation();
  const state = alert.unsent ? 'unsent' : alert.state;
  return (
    <Stack row wrap gap="xs">
      <Badge {...STATE_LOOK[state]} label={t(`inbox.state.${state}`)} />
      {isAboutAnItem(alert.kind) && <VerdictBadge verdict={alert.verdict} />}
    </Stack>
  );
}
