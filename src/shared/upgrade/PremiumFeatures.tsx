import type {ReactElement} from 'react';
import {PLAN_LIMITS, type PremiumFeature} from '@kithbell/contract/plans';
import {useTranslation} from 'react-i18next';
import {Row, RowGroup, type IconName} from '../components';

const FEATURES: {feature: PremiumFeature; icon: IconName}[] = [
  {feature: 'moreDevices', icon: 'device'},
  {feature: 'webFilter', icon: 'globe'},
  {feature: 'moreRecipients', icon: 'bell'},
];

export function PremiumFeatures(): ReactElement {
  const {t} = useTranslation();
  return (
    <RowGroup>
      {FEATURES.map(({feature, icon}) => (
        <Row
          key={feature}
          icon={icon}
          title={t(`plan.feature.${feature}.title`, {
            devices: PLAN_LIMITS.premium.devices,
          })}
          subtitle={t(`plan.feature.${feature}.line`)}
        />
      ))}
    </RowGroup>
  );
}
