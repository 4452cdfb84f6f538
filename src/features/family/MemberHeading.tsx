import type {ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {useTranslation} from 'react-i18next';
import {Avatar, Icon, Stack, Text} from '../../shared/components';
import {useHousehold} from '../../shared/hooks';
import {useLargeText} from '../../shared/theme';
import type {Look} from '../../shared/verdict/looks';
import type {HealthStatus, MemberHealth} from './memberHealth';

const HEALTH_LOOK: Record<HealthStatus, Look> = {
  protected: {icon: 'shieldCheck', tone: 'good'},
  callsAndTexts: {icon: 'shieldCheck', tone: 'good'},
  unconfirmed: {icon: 'question', tone: 'neutral'},
  attention: {icon: 'warning', tone: 'warning'},
  unprotected: {icon: 'shieldAlert', tone: 'danger'},
};

interface Props {
  member: Member;
  health: MemberHealth;
  /** The card that it heads can be pressed. */
  leadsOn?: boolean;
}

export function MemberHeading({member, health, leadsOn}: Props): ReactElement {
  const {t} = useTranslation();
  const {me} = useHousehold();
  const largeText = useLargeText();
  const {icon, tone} = HEALTH_LOOK[health.status];
  const name = member.displayName;
  const facts = [
    member.role === 'admin' && t('family.admin'),
    t('family.inMode', {mode: t(`family.mode.${member.mode}.name`)}),
    t('family.phones', {count: health.phones.length}),
  ];
  return (
    <Stack row>
      {!largeText && <Avatar name={name} size={56} />}
      <Stack grow gap="xs">
        <Text variant="heading">
          {member.id === me.id ? t('family.you', {name}) : name}
        </Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        <Stack row gap="xs">
          <Icon name={icon} color={tone} size={18} />
          <Text variant="tag" color={tone}>
            {t(`family.health.${health.status}`)}
          </Text>
        </Stack>
      </Stack>
      {leadsOn && <Icon name="chevron" color="secondary" size={18} />}
    </Stack>
  );
}
