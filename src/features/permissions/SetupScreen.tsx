import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/routes';
import {ActionButton, Screen, Text} from '../../shared/components';
import {useServices} from '../../shared/hooks';
import {useNeedsLinking} from '../../shared/hooks/useNeedsLinking';
import {PhoneLimits} from './PhoneLimits';
import {StepCard} from './StepCard';
import {StepList} from './StepList';
import {useNextStep} from './useNextStep';

/** A phone that has just joined links first, while the person who invited it is at hand. */
function useLinkingFirst(): void {
  const navigation = useAppNavigation();
  const [needsLinking] = useState(useNeedsLinking());
  useEffect(() => {
    if (needsLinking) {
      navigation.navigate('LinkPhone');
    }
  }, [needsLinking, navigation]);
}

export function SetupScreen(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const {next, moveOnFrom, scroll} = useNextStep(
    ({status}) => status === 'notAsked' || status === 'unknown',
  );
  const finish = (): Promise<void> => settings.update({setupDone: true});
  useLinkingFirst();

  return (
    <Screen
      title={t('coverage.title')}
      scrollRef={scroll}
      footer={
        !next && (
          <ActionButton
            variant="filled"
            label={t('coverage.finish')}
            action={finish}
          />
        )
      }>
      {next ? (
        <>
          <StepCard step={next} onAnswered={moveOnFrom} />
          {/* In the footer, large text would leave this the only button in sight. */}
          <ActionButton
            variant="quiet"
            label={t('coverage.later')}
            action={finish}
          />
        </>
      ) : (
        <Text>{t('coverage.changeLater')}</Text>
      )}
      <StepList />
      <PhoneLimits />
    </Screen>
  );
}
