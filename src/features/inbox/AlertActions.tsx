import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {InboxAlert} from '../../services/alerts/types';
import {ActionButton, ActionRow, Button} from '../../shared/components';
import {CallMember} from '../../shared/family/CallMember';
import {useHousehold, useServices} from '../../shared/hooks';
import {ResolveSheet} from './ResolveSheet';

export function AlertActions({alert}: {alert: InboxAlert}): ReactElement {
  const {t} = useTranslation();
  const {alerts} = useServices();
  const {me, nameOf} = useHousehold();
  const [resolving, setResolving] = useState(false);
  const aboutOther = alert.memberId !== me.id;
  const isQuestion = aboutOther && alert.kind === 'question';
  const isOpen = alert.state !== 'resolved' && !alert.unsent;
  const resolveLabel = isQuestion
    ? t('inbox.answer.open', {name: nameOf(alert.memberId)})
    : t('inbox.resolve.open');
  return (
    <>
      {aboutOther && (
        <CallMember
          memberId={alert.memberId}
          variant={isOpen && !isQuestion ? 'filled' : 'outlined'}
        />
      )}
      {isOpen && (
        <ActionRow>
          <Button
            variant={isQuestion ? 'filled' : 'tinted'}
            label={resolveLabel}
            onPress={() => setResolving(true)}
          />
          {aboutOther && alert.state === 'new' && (
            <ActionButton
              label={t('inbox.markSeen')}
              action={() => alerts.markSeen(alert.id)}
            />
          )}
        </ActionRow>
      )}
      <ResolveSheet
        alert={alert}
        title={resolveLabel}
        isQuestion={isQuestion}
        visible={resolving}
        onClose={() => setResolving(false)}
      />
    </>
  );
}
