import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useParams} from '../../navigation/routes';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Row,
  Screen,
} from '../../shared/components';
import {useAction, useDates, useServices} from '../../shared/hooks';
import {CHANNEL_ICON} from '../../shared/verdict/looks';
import {VerdictReport} from '../../shared/verdict/VerdictReport';

export function EventDetailScreen(): ReactElement {
  const {t} = useTranslation();
  const {activity} = useServices();
  const {eventId} = useParams<'EventDetail'>();
  const {status, events} = useStore(activity.state);
  const dates = useDates();
  const reload = useAction(activity.reload);
  const event = events.find(({id}) => id === eventId);

  if (!event) {
    return (
      <Screen title={t('activity.title')}>
        {status === 'loading' && <LoadingState />}
        {status === 'error' && (
          <ErrorState message={t('activity.error')} onRetry={reload.run} />
        )}
        {status === 'ready' && (
          <EmptyState
            icon="clock"
            title={t('activity.gone.title')}
            message={t('activity.gone.message')}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={t(`common.channel.${event.channel}`)}>
      <Row
        icon={CHANNEL_ICON[event.channel]}
        title={t(`verdict.action.${event.channel}.${event.action}`)}
        subtitle={dates.dateTime(event.at)}
      />
      <VerdictReport event={event} past />
    </Screen>
  );
}
