import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../shared/components';
import {useHousehold, useServices} from '../../shared/hooks';
import {useUpgrade} from '../../shared/upgrade/UpgradeProvider';

export function NoRoomNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {family, devices} = useHousehold();
  const {offer} = useUpgrade();
  const {onSale} = useServices().plan;
  if (devices.length < family.deviceLimit) {
    return null;
  }
  return family.planId === 'free' ? (
    <Notice
      tone="warning"
      icon="lock"
      message={t('errors.deviceLimit')}
      action={{
        label: t(onSale ? 'plan.upgrade' : 'plan.about'),
        onPress: () => offer('moreDevices'),
      }}
    />
  ) : (
    <Notice tone="warning" message={t('errors.familyFull')} />
  );
}
