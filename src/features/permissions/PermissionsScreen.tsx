import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useParams} from '../../navigation/routes';
import {permissionsNeeded} from '../../services/coverage/channels';
import {Screen, Text} from '../../shared/components';
import {FilterFault} from './FilterFault';
import {PhoneLimits} from './PhoneLimits';
import {StepCard} from './StepCard';
import {StepList} from './StepList';
import {useDuty} from './useDuty';
import {useNextStep} from './useNextStep';

export function PermissionsScreen(): ReactElement {
  const {t} = useTranslation();
  const duty = useDuty();
  const channel = useParams<'Permissions'>()?.channel;
  const {next, moveOnFrom, scroll} = useNextStep(({kind, status}) =>
    channel
      ? status !== 'granted' && permissionsNeeded(channel, duty).includes(kind)
      : status !== 'granted' && status !== 'unknown',
  );
  return (
    <Screen title={t('coverage.title')} scrollRef={scroll}>
      {!next && <Text>{t('coverage.intro')}</Text>}
      <FilterFault />
      {next && <StepCard step={next} onAnswered={moveOnFrom} />}
      <StepList />
      <PhoneLimits />
    </Screen>
  );
}
