import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  Card,
  CardHeading,
  Notice,
  Screen,
  Section,
  Text,
} from '../../shared/components';
import {
  useAction,
  useDates,
  useHousehold,
  useServices,
} from '../../shared/hooks';
import {Checkout} from '../../shared/upgrade/Checkout';
import {PremiumFeatures} from '../../shared/upgrade/PremiumFeatures';
import {DeviceMeter} from './DeviceMeter';

export function PlanScreen(): ReactElement {
  const {t} = useTranslation();
  const {family, devices, isKid, isAdmin} = useHousehold();
  const {plan} = useServices();
  const {subscription, lapsed} = useStore(plan.state);
  const dates = useDates();
  const dismissLapse = useAction(plan.dismissLapse);
  const premium = family.planId === 'premium';
  return (
    <Screen title={t('plan.title')}>
      {lapsed && !premium && (
        <Notice
          tone="warning"
          title={t('plan.lapsed.title')}
          message={t('plan.lapsed.message')}
          action={{label: t('plan.lapsed.dismiss'), onPress: dismissLapse.run}}
        />
      )}
      <Card testID="current-plan">
        <CardHeading icon={premium ? 'star' : 'shield'}>
          <Text variant="label">{t('plan.current')}</Text>
          <Text variant="figure">{t(`plan.name.${family.planId}`)}</Text>
        </CardHeading>
        <Text>{t(`plan.summary.${family.planId}`)}</Text>
        <DeviceMeter used={devices.length} limit={family.deviceLimit} />
        {premium && subscription.renewsAt !== null && (
          <Text variant="caption">
            {t('plan.paidUntil', {date: dates.date(subscription.renewsAt)})}
          </Text>
        )}
      </Card>
      <Section title={t(premium ? 'plan.included' : 'plan.adds')}>
        <PremiumFeatures />
      </Section>
      {!premium && !isKid && <Checkout />}
      {isAdmin && !plan.onSale && (
        <Section
          title={t('plan.familyId.title')}
          hint={t('plan.familyId.hint')}>
          <Card>
            <Text selectable>{family.id}</Text>
          </Card>
        </Section>
      )}
    </Screen>
  );
}
