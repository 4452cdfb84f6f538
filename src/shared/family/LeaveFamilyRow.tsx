import type {ReactElement} from 'react';
import {whyMustStay} from '@kithbell/contract/roster';
import {useTranslation} from 'react-i18next';
import {Row} from '../components';
import {useConfirmedAction, useHousehold, useNow, useServices} from '../hooks';

export function LeaveFamilyRow(): ReactElement {
  const {t} = useTranslation();
  const {family} = useServices();
  const household = useHousehold();
  const refusal = whyMustStay(household, household.me, useNow());
  const isLast = household.members.length === 1;
  const leave = useConfirmedAction(
    {
      title: t('family.leave.title', {family: household.family.name}),
      message: t(isLast ? 'family.leave.last' : 'family.leave.message'),
      confirmLabel: t('family.leave.yes'),
      destructive: true,
    },
    () => family.leave(),
  );
  return (
    <Row
      icon="signOut"
      tone={refusal ? 'neutral' : 'danger'}
      title={t('family.leave.action')}
      subtitle={refusal ? t(`family.mustStay.${refusal}`) : undefined}
      disabled={leave.busy}
      onPress={refusal ? undefined : leave.run}
    />
  );
}
