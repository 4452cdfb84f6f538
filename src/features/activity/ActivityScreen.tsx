import {useMemo, useState, type ReactElement} from 'react';
import {CHANNELS} from '@kithbell/contract/vocabulary';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {CAPABILITIES} from '../../domain/capabilities';
import {useAppNavigation, useParams} from '../../navigation/routes';
import {
  EmptyState,
  ErrorState,
  ListScreen,
  LoadingState,
  Pills,
  Section,
} from '../../shared/components';
import {useAction, useDates, useServices} from '../../shared/hooks';
import {CHANNEL_ICON} from '../../shared/verdict/looks';
import {EventRow} from './EventRow';
import {timeline, type ChannelFilter} from './timeline';

export function ActivityScreen(): ReactElement {
  const {t} = useTranslation();
  const {activity} = useServices();
  const {status, events} = useStore(activity.state);
  const dates = useDates();
  const [filter, setFilter] = useState<ChannelFilter>(
    useParams<'Activity'>()?.channel ?? 'all',
  );
  const items = useMemo(() => timeline(events, filter), [events, filter]);
  const reload = useAction(activity.reload);
  const filters = [
    {value: 'all' as const, label: t('activity.all')},
    ...CHANNELS.map(value => ({value, label: t(`common.channels.${value}`)})),
  ];
  const whenEmpty = {
    loading: <LoadingState />,
    ready: <NoEvents filter={filter} />,
    error: null,
  };
  return (
    <ListScreen
      title={t('activity.title')}
      header={
        <>
          <Pills
            label={t('activity.filter')}
            options={filters}
            value={filter}
            onChange={setFilter}
          />
          {status === 'error' && (
            <ErrorState message={t('activity.error')} onRetry={reload.run} />
          )}
        </>
      }
      items={items}
      keyOf={({event}) => event.id}
      renderItem={({event, opensDay}) => {
        const row = <EventRow event={event} time={dates.time(event.at)} />;
        return opensDay ? (
          <Section title={dates.day(event.at)}>{row}</Section>
        ) : (
          row
        );
      }}
      empty={whenEmpty[status]}
    />
  );
}

function NoEvents({filter}: {filter: ChannelFilter}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {channels} = CAPABILITIES[useServices().core.ports.phone.platform];
  const unseen =
    filter !== 'all' && filter !== 'manual' && !channels[filter].observed;
  return (
    <EmptyState
      icon={filter === 'all' ? 'activity' : CHANNEL_ICON[filter]}
      title={t('activity.empty.title')}
      message={t(unseen ? 'coverage.notReported' : `activity.empty.${filter}`)}
      action={{
        label: t('check.title'),
        icon: 'search',
        onPress: () => navigation.popTo('Tabs', {screen: 'Check'}),
      }}
    />
  );
}
