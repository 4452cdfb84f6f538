import type {ReactElement} from 'react';
import {isAdminAbsent} from '@kithbell/contract/roster';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../shared/components';
import {
  useConfirmedAction,
  useHousehold,
  useNow,
  useServices,
} from '../../shared/hooks';

export function ClaimAdminNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {family} = useServices();
  const household = useHousehold();
  const vacant = isAdminAbsent(household, useNow()) && !household.isAdmin;
  const claim = useConfirmedAction(
    {
      title: t('family.claim.confirmTitle'),
      message: t('family.claim.confirmMessage'),
      confirmLabel: t('family.claim.action'),
    },
    () => family.claimAdmin(),
  );
  return vacant && household.me.vouched ? (
    <Notice
      tone="warning"
      title={t('family.claim.title')}
      message={t('family.claim.message')}
      action={{
        label: t('family.claim.action'),
        busy: claim.busy,
        onPress: claim.run,
      }}
    />
  ) : null;
}
