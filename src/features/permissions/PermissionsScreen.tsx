import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {ActionButton, Notice, Screen, Text} from '../../shared/components';
import {useServices} from '../../shared/hooks';
import {PhoneLimits} from './PhoneLimits';
import {StepCard} from './StepCard';
import {StepList} from './StepList';
import {useNextStep} from './useNextStep';

export function PermissionsScreen(): ReactElement {
  const {t} = useTranslation();
  const {coverage} = useServices();
  const {steps, channels, webFilter} = useStore(coverage.state);
  const {next, moveOnFrom, scroll} = useNextStep(['notAsked', 'skipped']);
  return (
    <Screen title={t('coverage.title')} scrollRef={scroll}>
      {!next && <Text>{t('coverage.intro')}</Text>}
      {channels.web === 'interrupted' && webFilter !== 'running' && (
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
      )}
      {next && <StepCard kind={next} onAnswered={moveOnFrom} />}
      <StepList steps={steps} />
      <PhoneLimits />
    </Screen>
  );
}
