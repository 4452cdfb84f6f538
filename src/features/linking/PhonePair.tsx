import type {ReactElement} from 'react';
import {Icon, IconTile, Stack} from '../../shared/components';

const LOOKS = {
  waiting: {icon: 'link', tone: 'accent'},
  linked: {icon: 'checkCircle', tone: 'good'},
  needless: {icon: 'key', tone: 'good'},
  failed: {icon: 'close', tone: 'danger'},
} as const;

export function PhonePair({step}: {step: keyof typeof LOOKS}): ReactElement {
  const {icon, tone} = LOOKS[step];
  return (
    <Stack row center>
      <IconTile name="device" tone={tone} size={64} solid={step !== 'failed'} />
      <Icon name={icon} color={tone} size={28} />
      <IconTile name="device" tone={tone} size={64} solid={step === 'linked'} />
    </Stack>
  );
}
