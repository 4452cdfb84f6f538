import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CAPABILITIES} from '../../domain/capabilities';
import {Row, RowGroup, Section} from '../../shared/components';
import {useHousehold, useServices} from '../../shared/hooks';
import {batteryAdvice} from './batteryAdvice';

/** What this kind of phone doesn't let the app do, and what to do instead. */
export function PhoneLimits(): ReactElement {
  const {t} = useTranslation();
  const {isKid} = useHousehold();
  const {phone, push} = useServices().core.ports;
  const {channels, kid, alertsWhileClosed} = CAPABILITIES[phone.platform];
  const capabilities = [
    ...(isKid ? Object.values(kid) : []),
    ...Object.values(channels),
    ...(push ? [] : [alertsWhileClosed]),
  ];
  const limits = new Set(capabilities.flatMap(capability => capability.limits));
  return (
    <Section title={t('coverage.limitsTitle')}>
      <RowGroup>
        {[...limits].map(limit => (
          <Row
            key={limit}
            title={t(`coverage.limit.${limit}.title`)}
            subtitle={t(`coverage.limit.${limit}.instead`)}
          />
        ))}
        {phone.platform === 'android' && (
          <Row
            title={t('coverage.battery.title')}
            subtitle={batteryAdvice(t, phone.manufacturer)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
