import type {ReactElement} from 'react';
import {whyMustStay} from '@kithbell/contract/roster';
import {useTranslation} from 'react-i18next';
import {Row, useConfirm} from '../components';
import {useAction, useHousehold, useNow, useServices} from '../hooks';

export function LeaveFamilyRow(): ReactElement {
  const {t} = useTranslation();
  const {family} = useServices();
  const household = useHousehold();
  const confirm = useConfirm();
  const refusal = whyMustStay(household, household.me, useNow());
  const leave = useAction(async () => {
    const isLast = household.members.length === 1;
    const agreed = await confirm({
      title: t('family.leave.title', {family: household.family.name}),
      message: t(isLast ? 'family.leave.last' : 'family.leave.message'),
      confirmLabel: t('family.leave.yes'),
      destructive: true,
    });
    if (agreed) {
      await family.leave();
    }
  });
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
