import type {ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {useTranslation} from 'react-i18next';
import {Badge, Stack, Text} from '../../shared/components';
import {kidModeGaps} from '../../shared/family/kidModeGaps';
import {useDates, useServices} from '../../shared/hooks';
import {CHANNEL_STATUS_LOOK} from '../../shared/verdict/looks';
import {Advice, ConcernAdvice} from './Advice';
import type {PhoneHealth} from './memberHealth';

const CHANNELS = ['call', 'sms', 'web'] as const;

interface Props {
  member: Member;
  phone: PhoneHealth;
}

export function PhoneStatus({
  member,
  phone: {device, channels, concerns},
}: Props): ReactElement {
  const {t} = useTranslation();
  const {identity} = useServices().core;
  const dates = useDates();
  const kidGaps = member.mode === 'kid' ? kidModeGaps([device]) : [];
  const presence =
    device.id === identity.deviceId()
      ? t('family.phone.this')
      : t('family.phone.lastSeen', {when: dates.ago(device.lastSeenAt)});
  return (
    <Stack gap="sm">
      <Text variant="caption">
        <Text variant="tag">{device.model}</Text> · {presence}
      </Text>
      <Stack row wrap gap="xs">
        {CHANNELS.map(channel => (
          <Badge
            key={channel}
            {...CHANNEL_STATUS_LOOK[channels[channel]]}
            label={t('family.phone.channel', {
              channel: t(`common.channels.${channel}`),
              status: t(`coverage.status.${channels[channel]}`),
            })}
          />
        ))}
      </Stack>
      {concerns.map(concern => (
        <ConcernAdvice key={concern} concern={concern} member={member} />
      ))}
      {kidGaps.map(limit => (
        <Advice
          key={limit}
          title={t(`coverage.limit.${limit}.title`)}
          remedy={t(`coverage.limit.${limit}.instead`)}
        />
      ))}
    </Stack>
  );
}
