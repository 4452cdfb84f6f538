import {expect, type Locator} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {StackParams, TabParams} from '../../../src/navigation/routes';
import type {PreviewPhone} from '../support/previewPhone';
import {openTab, tap} from '../support/steps';

export type Route = Exclude<keyof StackParams, 'Tabs'> | keyof TabParams;

/** A route, or a route in one of its states or under one of its sheets. */
export type Stop = Route | `${Route}: ${string}`;

export interface Tour {
  t: TFunction;
  organiser: PreviewPhone;
  grandparent: PreviewPhone;
  child: PreviewPhone;
  names: Record<'family' | 'organiser' | 'grandparent' | 'child', string>;
  note: string;
  model: 'New Android' | 'New iPhone';
  inspect(phone: PreviewPhone, stop: Stop): Promise<void>;
}

/** Steps that work in any language. */
export function guide({t, inspect}: Tour, phone: PreviewPhone) {
  const {app} = phone;
  const words = (text: string) =>
    app.getByText(text, {exact: true}).filter({visible: true});

  /** Takes the last match, since a sheet comes after the screen under it. */
  const press = (title: string) =>
    app
      .getByRole('button')
      .filter({has: words(title)})
      .last()
      .click();

  async function see(stop: Stop, sign: string | Locator) {
    await expect(
      (typeof sign === 'string' ? words(sign) : sign).first(),
    ).toBeVisible();
    await inspect(phone, stop);
  }

  return {
    press,
    see,
    back: () => tap(phone, t('common.back')),
    tab: (name: keyof TabParams) => openTab(phone, t(`common.tabs.${name}`)),
    async seeSheet(stop: Stop, opener: string) {
      await press(opener);
      await see(stop, app.getByRole('dialog'));
      await tap(phone, t('common.close'));
    },
  };
}
