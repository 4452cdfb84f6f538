import {useMemo, type ReactElement} from 'react';
import {ALERT_LIFETIME} from '@kithbell/contract/alerts';
import {DAY} from '@kithbell/contract/time';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  Button,
  EmptyState,
  ErrorState,
  ListScreen,
  LoadingState,
  Section,
} from '../../shared/components';
import {FinishLinkingRow} from '../../shared/family/FinishLinkingRow';
import {OfflineNotice} from '../../shared/family/OfflineNotice';
import {
  useAction,
  useDates,
  useHousehold,
  useServices,
} from '../../shared/hooks';
import {useNeedsLinking} from '../../shared/hooks/useNeedsLinking';
import {useOnline} from '../../shared/hooks/useOnline';
import {AlertRow} from './AlertRow';
import {inboxItems} from './inboxItems';
import {useMarkAllSeen} from './useMarkAllSeen';

export function InboxScreen(): ReactElement {
  const {t} = useTranslation();
  const {alerts: inbox, session} = useServices();
  const {signInLost} = useStore(session.state);
  const {status, alerts, hasMore} = useStore(inbox.state);
  const {isKid} = useHousehold();
  const dates = useDates();
  const connected = useOnline() && !signInLost;
  const missesOthers = useNeedsLinking() && !isKid;
  const items = useMemo(() => inboxItems(alerts, isKid), [alerts, isKid]);
  const more = useAction(inbox.loadMore);
  const markAll = useMarkAllSeen();
  const offersMarkAll = connected && markAll.count > 1;
  const reader = isKid ? 'kid' : 'adult';
  const whenEmpty = {
    loading: connected ? <LoadingState /> : null,
    ready: hasMore ? null : (
      <EmptyState
        icon="inbox"
        title={t(`inbox.empty.${reader}.title`)}
        message={t(`inbox.empty.${reader}.message`, {
          days: ALERT_LIFETIME / DAY,
        })}
      />
    ),
    error: null,
  };
  return (
    <ListScreen
      title={t(isKid ? 'common.tabs.Inbox' : 'inbox.title')}
      header={
        (missesOthers || !connected || status === 'error' || offersMarkAll) && (
          <>
            {missesOthers && <FinishLinkingRow why={t('inbox.unlinked')} />}
            <OfflineNotice />
            {connected && status === 'error' && (
              <ErrorState message={t('inbox.error')} onRetry={more.run} />
            )}
            {offersMarkAll && (
              <Button
                variant="outlined"
                icon="eye"
                label={t('inbox.markManySeen', {total: markAll.count})}
                busy={markAll.busy}
                onPress={markAll.run}
              />
            )}
          </>
        )
      }
      items={items}
      keyOf={({alert}) => alert.id}
      renderItem={({alert, opensDay}) => {
        const row = (
          <AlertRow alert={alert} time={dates.time(alert.createdAt)} />
        );
        return opensDay ? (
          <Section title={dates.day(alert.createdAt)}>{row}</Section>
        ) : (
          row
        );
      }}
      empty={whenEmpty[status]}
      onEndReached={
        hasMore && connected && !more.error ? () => more.run() : undefined
      }
      ListFooterComponent={
        hasMore ? (
          <Button
            variant="quiet"
            label={t('inbox.older')}
            busy={more.busy}
            onPress={more.run}
          />
        ) : null
      }
    />
  );
}
