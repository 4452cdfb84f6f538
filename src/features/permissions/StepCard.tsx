import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {PermissionKind} from '../../ports/Permissions';
import type {PermissionStep} from '../../services/coverage/types';
import {
  Appear,
  Card,
  CardHeading,
  Segments,
  Text,
} from '../../shared/components';
import {useAnnouncement, useServices} from '../../shared/hooks';
import {Consent} from './Consent';
import {PERMISSION_ICON} from './permissionLooks';

interface Props {
  step: PermissionStep;
  onAnswered: (kind: PermissionKind) => void;
}

export function StepCard({step, onAnswered}: Props): ReactElement {
  const {t} = useTranslation();
  const steps = useStore(useServices().coverage.state, state => state.steps);
  const {kind} = step;
  const position = steps.findIndex(each => each.kind === kind) + 1;
  const title = t(`coverage.step.${kind}.title`);
  useAnnouncement(title);
  return (
    <Appear key={kind}>
      <Card testID="consent">
        <Segments filled={position} total={steps.length} />
        <CardHeading icon={PERMISSION_ICON[kind]}>
          <Text variant="label">
            {t('coverage.stepCount', {step: position, steps: steps.length})}
          </Text>
          <Text variant="figure" role="heading" aria-level={2}>
            {title}
          </Text>
        </CardHeading>
        <Consent step={step} onAnswered={() => onAnswered(kind)} />
      </Card>
    </Appear>
  );
}
