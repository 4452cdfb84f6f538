import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CheckEvent} from '../../domain/types';
import {ActionButton} from '../components';
import {useHousehold, useRegion, useServices} from '../hooks';
import {ReplyNotice} from './ReplyNotice';
import {shareMessage} from './shareMessage';

export function ShareToFamily({event}: {event: CheckEvent}): ReactElement {
  const {t} = useTranslation();
  const {alerts, core} = useServices();
  const {me} = useHousehold();
  const region = useRegion();
  const [alertId, setAlertId] = useState<string | null>(null);
  const openShareSheet = (): Promise<void> =>
    core.ports.handoff.share(shareMessage(t, event, region));
  const ask = async (): Promise<void> =>
    setAlertId(await alerts.raise('question', event));

  if (alertId) {
    return (
      <ReplyNotice alertId={alertId}>
        <ActionButton
          icon="share"
          label={t('check.share.otherApp')}
          action={openShareSheet}
        />
      </ReplyNotice>
    );
  }
  const someoneCanAnswer = me.trustedRecipientIds.length > 0;
  return (
    <ActionButton
      variant="tinted"
      icon="family"
      label={t('check.share.toFamily')}
      action={someoneCanAnswer ? ask : openShareSheet}
    />
  );
}
