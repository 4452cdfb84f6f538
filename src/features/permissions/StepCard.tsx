import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {PermissionKind} from '../../ports/Permissions';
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
  kind: PermissionKind;
  onAnswered: (kind: PermissionKind) => void;
}

export function StepCard({kind, onAnswered}: Props): ReactElement {
  const {t} = useTranslation();
  const steps = useStore(useServices().coverage.state, state => state.steps);
  const step = steps.findIndex(each => each.kind === kind) + 1;
  const title = t(`coverage.step.${kind}.title`);
  useAnnouncement(title);
  return (
    <Appear key={kind}>
      <Card testID="consent">
        <Segments filled={step} total={steps.length} />
        <CardHeading icon={PERMISSION_ICON[kind]}>
          <Text variant="label">
            {t('coverage.stepCount', {step, steps: steps.length})}
          </Text>
          <Text variant="figure" role="heading" aria-level={2}>
            {title}
          </Text>
        </CardHeading>
        <Consent kind={kind} onAnswered={() => onAnswered(kind)} />
      </Card>
    </Appear>
  );
}
