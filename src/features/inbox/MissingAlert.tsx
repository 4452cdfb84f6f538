import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {ALERT_LIFETIME} from '@kithbell/contract/alerts';
import {DAY} from '@kithbell/contract/time';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {EmptyState, ErrorState, LoadingState} from '../../shared/components';
import {FinishLinkingRow} from '../../shared/family/FinishLinkingRow';
import {useAction, useServices} from '../../shared/hooks';
import {useNeedsLinking} from '../../shared/hooks/useNeedsLinking';

/** A notification can name an alert on a page that hasn't loaded, so this keeps paging while it shows. */
export function MissingAlert(): ReactElement {
  const {t} = useTranslation();
  const {alerts} = useServices();
  const {status, hasMore} = useStore(alerts.state);
  const needsLinking = useNeedsLinking();
  const more = useAction(alerts.loadMore, {inline: true});
  const canPage = hasMore && !more.busy && !more.error && !needsLinking;
  const page = useEffectEvent(more.run);
  useEffect(() => {
    if (canPage) {
      page();
    }
  }, [canPage]);

  if (needsLinking) {
    return <FinishLinkingRow why={t('inbox.unlinked')} />;
  }
  if (status === 'error' || more.error) {
    return <ErrorState message={t('inbox.error')} onRetry={more.run} />;
  }
  return status === 'loading' || hasMore ? (
    <LoadingState />
  ) : (
    <EmptyState
      icon="inbox"
      title={t('inbox.gone.title')}
      message={t('inbox.gone.message', {days: ALERT_LIFETIME / DAY})}
    />
  );
}
