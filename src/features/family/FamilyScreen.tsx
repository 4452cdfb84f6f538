import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/routes';
import {
  Appear,
  Button,
  Notice,
  Screen,
  Stack,
  Text,
} from '../../shared/components';
import {FreshStartNotice} from '../../shared/family/FreshStartNotice';
import {LinkReminders} from '../../shared/family/LinkReminders';
import {OfflineNotice} from '../../shared/family/OfflineNotice';
import {useHousehold} from '../../shared/hooks';
import {useLargeText} from '../../shared/theme';
import {ClaimAdminNotice} from './ClaimAdminNotice';
import {MemberCard} from './MemberCard';
import {PlatformLimits} from './PlatformLimits';
import {TestAlert} from './TestAlert';

export function FamilyScreen(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {family, members, devices, isAdmin} = useHousehold();
  const beside = !useLargeText();
  return (
    <Screen title={t('family.title')}>
      <Stack row={beside}>
        <Stack grow={beside} gap="xs">
          <Text variant="heading">{family.name}</Text>
          <Text variant="caption">
            {t('plan.devicesUsed', {
              used: devices.length,
              limit: family.deviceLimit,
            })}
          </Text>
        </Stack>
        {isAdmin && (
          <Button
            icon="personAdd"
            label={t('family.invite.title')}
            onPress={() => navigate('Invite')}
          />
        )}
      </Stack>
      <OfflineNotice />
      <LinkReminders />
      <FreshStartNotice />
      <ClaimAdminNotice />
      {members.map((member, order) => (
        <Appear key={member.id} order={order}>
          <MemberCard member={member} />
        </Appear>
      ))}
      {members.length === 1 && (
        <Notice
          icon="family"
          title={t('family.alone.title')}
          message={t('family.alone.message')}
        />
      )}
      <TestAlert />
      <PlatformLimits members={members} />
    </Screen>
  );
}
