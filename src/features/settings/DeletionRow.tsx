import type {ReactElement} from 'react';
import {whyMustStay} from '@kithbell/contract/roster';
import {useTranslation} from 'react-i18next';
import {Row} from '../../shared/components';
import {
  useConfirmedAction,
  useHousehold,
  useNow,
  useServices,
} from '../../shared/hooks';

export function DeletionRow(): ReactElement {
  const {t} = useTranslation();
  const {session} = useServices();
  const household = useHousehold();
  const refusal = whyMustStay(household, household.me, useNow());
  const isLast = household.members.length === 1;
  const erase = useConfirmedAction(
    {
      title: t('settings.deletion.title'),
      message: [
        t('settings.deletion.message'),
        ...(isLast ? [t('settings.deletion.last')] : []),
      ].join('\n\n'),
      confirmLabel: t('settings.deletion.yes'),
      destructive: true,
    },
    () => session.deleteAccount(),
  );
  return (
    <Row
      icon="trash"
      tone={refusal ? 'neutral' : 'danger'}
      title={t('settings.deletion.action')}
      subtitle={t(
        refusal ? `family.mustStay.${refusal}` : 'settings.deletion.line',
      )}
      disabled={erase.busy}
      onPress={refusal ? undefined : erase.run}
    />
  );
}
