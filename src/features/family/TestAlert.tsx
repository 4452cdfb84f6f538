import {useState, type ReactElement} from 'react';
import {recipientsOnPlan} from '@kithbell/contract/plans';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {ActionButton, Notice} from '../../shared/components';
import {useAnnouncement, useHousehold, useServices} from '../../shared/hooks';

const PROGRESS = {
  unsent: {tone: 'warning', words: 'unsent'},
  new: {tone: 'accent', words: 'sent'},
  seen: {tone: 'good', words: 'seen'},
  resolved: {tone: 'good', words: 'seen'},
} as const;

export function TestAlert(): ReactElement | null {
  const {t} = useTranslation();
  const {alerts} = useServices();
  const {me, family, nameOf} = useHousehold();
  const [alertId, setAlertId] = useState<string | null>(null);
  const alert = useStore(alerts.state, inbox =>
    inbox.alerts.find(({id}) => id === alertId),
  );
  const names = recipientsOnPlan(me.trustedRecipientIds, family.planId)
    .map(nameOf)
    .join(', ');
  const {tone, words} =
    PROGRESS[!alert || alert.unsent ? 'unsent' : alert.state];
  const message = alert && t(`family.test.${words}`, {names});
  useAnnouncement(message);
  return names ? (
    <>
      {message && <Notice icon="bell" tone={tone} message={message} />}
      <ActionButton
        icon="bell"
        label={t('family.test.send')}
        action={async () => setAlertId(await alerts.signal('test'))}
      />
    </>
  ) : null;
}
