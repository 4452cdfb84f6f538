import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {webFilterLock} from '../../services/coverage/channels';
import type {PermissionStep} from '../../services/coverage/types';
import {
  ActionButton,
  LoadingState,
  Row,
  RowGroup,
  Sheet,
  Stack,
} from '../../shared/components';
import {useServices} from '../../shared/hooks';
import {space} from '../../shared/theme';
import {Consent} from './Consent';
import {PERMISSION_ICON, STEP_LOOK} from './permissionLooks';
import {useDuty} from './useDuty';

function StepRow({
  kind,
  status,
  onAsk,
}: PermissionStep & {onAsk: () => void}): ReactElement {
  const {t} = useTranslation();
  const {coverage} = useServices();
  const lock = webFilterLock(useDuty());
  const title = t(`coverage.step.${kind}.title`);
  const lost = t(`coverage.step.${kind}.lost`);
  const subtitles = {
    granted: kind === 'web' && lock ? t(`coverage.lock.${lock}`) : undefined,
    notAsked: undefined,
    denied: lost,
    skipped: lost,
    unknown: t(
      kind === 'web' ? 'coverage.confirmInSafari' : 'coverage.cannotTell',
    ),
  };
  return (
    <Row
      testID={`step-${kind}`}
      icon={PERMISSION_ICON[kind]}
      title={title}
      subtitle={subtitles[status]}
      badge={{...STEP_LOOK[status], label: t(`coverage.stepStatus.${status}`)}}
      onPress={status === 'granted' || status === 'denied' ? undefined : onAsk}>
      {status === 'denied' && (
        <Stack style={styles.settings}>
          <ActionButton
            variant="tinted"
            label={t('coverage.openSettings')}
            aria-label={`${t('coverage.openSettings')}: ${title}`}
            action={() => coverage.openSettings(kind)}
          />
        </Stack>
      )}
    </Row>
  );
}

export function StepList(): ReactElement {
  const {t} = useTranslation();
  const steps = useStore(useServices().coverage.state, state => state.steps);
  const [asking, setAsking] = useState<PermissionStep | null>(null);
  const close = (): void => setAsking(null);
  if (steps.length === 0) {
    return <LoadingState label={t('coverage.reading')} />;
  }
  return (
    <>
      <RowGroup>
        {steps.map(step => (
          <StepRow key={step.kind} {...step} onAsk={() => setAsking(step)} />
        ))}
      </RowGroup>
      {asking && (
        <Sheet
          visible
          title={t(`coverage.step.${asking.kind}.title`)}
          onClose={close}>
          <Consent step={asking} onAnswered={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({settings: {marginTop: space.sm}});
