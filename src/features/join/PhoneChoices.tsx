import type {ReactElement} from 'react';
import type {Device} from '@kithbell/contract/family';
import {phonesOf} from '@kithbell/contract/roster';
import {useTranslation} from 'react-i18next';
import {LoadingState, Row, Text, useConfirm} from '../../shared/components';
import {
  useAction,
  useDates,
  useHousehold,
  useServices,
} from '../../shared/hooks';
import {useUpgrade} from '../../shared/upgrade/UpgradeProvider';

export function PhoneChoices(): ReactElement {
  const {t} = useTranslation();
  const {addThisPhone} = useServices().family;
  const household = useHousehold();
  const {me, family, devices} = household;
  const {unlock} = useUpgrade();
  const confirm = useConfirm();
  const dates = useDates();
  const add = useAction((replacedId: string | null) =>
    unlock('moreDevices', () => addThisPhone(replacedId)),
  );

  async function replace({id, model}: Device): Promise<void> {
    const agreed = await confirm({
      title: t('linking.thisPhone.confirm.title', {model}),
      message: t('linking.thisPhone.confirm.message'),
      confirmLabel: t('linking.thisPhone.confirm.yes'),
      destructive: true,
    });
    if (agreed) {
      add.run(id);
    }
  }

  if (add.busy) {
    return <LoadingState />;
  }
  return (
    <>
      <Text>
        {t('linking.thisPhone.intro', {
          name: me.displayName,
          family: family.name,
        })}
      </Text>
      {phonesOf(household, me.id).map(phone => (
        <Row
          key={phone.id}
          icon="refresh"
          title={t('linking.thisPhone.replace', {model: phone.model})}
          subtitle={t('family.phone.lastSeen', {
            when: dates.ago(phone.lastSeenAt),
          })}
          onPress={() => replace(phone)}
        />
      ))}
      <Row
        icon="add"
        title={t('linking.thisPhone.add')}
        subtitle={t('plan.devicesUsed', {
          used: devices.length,
          limit: family.deviceLimit,
        })}
        onPress={() => add.run(null)}
      />
    </>
  );
}
