import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import type {PermissionKind} from '../../ports/Permissions';
import {
  ActionButton,
  Appear,
  Card,
  CardHeading,
  Screen,
  Segments,
  Text,
} from '../../shared/components';
import {useAnnouncement, useServices} from '../../shared/hooks';
import {useNeedsLinking} from '../../shared/hooks/useNeedsLinking';
import {Consent} from './Consent';
import {PERMISSION_ICON} from './permissionLooks';
import {PhoneLimits} from './PhoneLimits';
import {StepList} from './StepList';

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
  const {coverage, settings} = useServices();
  const steps = useStore(coverage.state, state => state.steps);
  const scroll = useRef<ScrollView>(null);
  // An iPhone doesn't tell how some steps were answered, so each is offered once.
  const [offered, setOffered] = useState<PermissionKind[]>([]);
  const place = steps.findIndex(
    ({kind, status}) =>
      (status === 'notAsked' || status === 'unknown') &&
      !offered.includes(kind),
  );
  const next = steps[place]?.kind;
  useAnnouncement(next && t(`coverage.step.${next}.title`));
  useLinkingFirst();

  function moveOnFrom(kind: PermissionKind): void {
    setOffered(kinds => [...kinds, kind]);
    scroll.current?.scrollTo({y: 0, animated: false});
  }

  return (
    <Screen
      title={t('coverage.title')}
      scrollRef={scroll}
      footer={
        <ActionButton
          variant={next ? 'quiet' : 'filled'}
          label={t(next ? 'coverage.later' : 'coverage.finish')}
          action={() => settings.update({setupDone: true})}
        />
      }>
      {next ? (
        <Appear key={next}>
          <Card testID="consent">
            <Segments filled={place + 1} total={steps.length} />
            <CardHeading icon={PERMISSION_ICON[next]}>
              <Text variant="label">
                {t('coverage.stepCount', {
                  step: place + 1,
                  steps: steps.length,
                })}
              </Text>
              <Text variant="figure" role="heading" aria-level={2}>
                {t(`coverage.step.${next}.title`)}
              </Text>
            </CardHeading>
            <Consent kind={next} onAnswered={() => moveOnFrom(next)} />
          </Card>
        </Appear>
      ) : (
        <Text>{t('coverage.changeLater')}</Text>
      )}
      <StepList steps={steps} />
      <PhoneLimits />
    </Screen>
  );
}
