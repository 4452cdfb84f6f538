import type {ReactElement} from 'react';
import {whyMustStay} from '@kithbell/contract/roster';
import {useTranslation} from 'react-i18next';
import {Row, useConfirm} from '../../shared/components';
import {useAction, useHousehold, useNow, useServices} from '../../shared/hooks';

export function DeletionRow(): ReactElement {
  const {t} = useTranslation();
  const {session} = useServices();
  const household = useHousehold();
  const confirm = useConfirm();
  const refusal = whyMustStay(household, household.me, useNow());
  const erase = useAction(async () => {
    const isLast = household.members.length === 1;
    const agreed = await confirm({
      title: t('settings.deletion.title'),
      message: [
        t('settings.deletion.message'),
        ...(isLast ? [t('settings.deletion.last')] : []),
      ].join('\n\n'),
      confirmLabel: t('settings.deletion.yes'),
      destructive: true,
    });
    if (agreed) {
      await session.deleteAccount();
    }
  });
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
