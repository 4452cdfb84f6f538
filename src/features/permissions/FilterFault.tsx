import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {ActionButton, Notice} from '../../shared/components';
import {useServices} from '../../shared/hooks';

/** Why a web filter that has its permission isn't running, and how to mend it. */
export function FilterFault(): ReactElement | null {
  const {t} = useTranslation();
  const {coverage} = useServices();
  const {channels, webFilter} = useStore(coverage.state);
  if (channels.web !== 'interrupted' || webFilter === 'running') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t(`coverage.interrupted.${webFilter}.cause`)}
      message={t(`coverage.interrupted.${webFilter}.fix`)}>
      {webFilter === 'privateDns' ? (
        <ActionButton
          label={t('coverage.openSettings')}
          action={() => coverage.openSettings('web')}
        />
      ) : (
        <ActionButton
          label={t('coverage.restartFilter')}
          action={() => coverage.request('web')}
        />
      )}
    </Notice>
  );
}
