import type {TFunction} from 'i18next';

/** Makers whose own battery savers stop apps that Android itself would leave running. */
const MAKERS = [
  ['samsung', /samsung/i],
  ['xiaomi', /xiaomi|redmi|poco/i],
  ['huawei', /huawei|honor/i],
  ['oppo', /oppo|oneplus|realme/i],
  ['vivo', /vivo|iqoo/i],
] as const;

export function batteryAdvice(t: TFunction, manufacturer: string): string {
  const maker = MAKERS.find(([, pattern]) => pattern.test(manufacturer));
  return t(`coverage.battery.${maker?.[0] ?? 'other'}`);
}
