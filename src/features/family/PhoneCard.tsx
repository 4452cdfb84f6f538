import type {ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Button, Card} from '../../shared/components';
import {
  useConfirmedAction,
  useHousehold,
  useServices,
} from '../../shared/hooks';
import type {PhoneHealth} from './memberHealth';
import {PhoneStatus} from './PhoneStatus';

interface Props {
  member: Member;
  phone: PhoneHealth;
}

export function PhoneCard({member, phone}: Props): ReactElement {
  const {t} = useTranslation();
  const {core, family, keys} = useServices();
  const {navigate} = useAppNavigation();
  const {me, isAdmin} = useHousehold();
  const {linkableDeviceIds} = useStore(keys.state);
  const {id: deviceId, model} = phone.device;
  const isThisPhone = deviceId === core.identity.deviceId();
  const canLink = isThisPhone
    ? phone.concerns.includes('unlinked')
    : linkableDeviceIds.includes(deviceId);
  const canRemove = !isThisPhone && (isAdmin || member.id === me.id);
  const remove = useConfirmedAction(
    {
      title: t('family.phone.removeTitle', {model}),
      message: t('family.phone.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    },
    () => family.removePhone(deviceId),
  );

  return (
    <Card testID="phone">
      <PhoneStatus member={member} phone={phone} />
      {canLink && (
        <Button
          variant="tinted"
          icon="link"
          label={t('family.phone.link')}
          onPress={() => navigate('LinkPhone', {deviceId})}
        />
      )}
      {isThisPhone && (
        <Button
          variant="outlined"
          icon="shield"
          label={t('coverage.title')}
          onPress={() => navigate('Permissions')}
        />
      )}
      {canRemove && (
        <Button
          variant="outlined"
          tone="danger"
          label={t('family.phone.remove')}
          busy={remove.busy}
          onPress={remove.run}
        />
      )}
    </Card>
  );
}
