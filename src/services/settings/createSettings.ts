import {LANGUAGES} from '@kithbell/contract/vocabulary';
import {createStore} from 'zustand/vanilla';
import {languageOf, regionOf} from '../../shared/i18n/locale';
import {isBoolean, isString, oneOf, optional, shapeOf} from '../core/guards';
import type {Needs} from '../Services';
import type {Preferences, Settings} from './types';

const KEY = 'settings';

const areChoices = shapeOf<Partial<Preferences>>({
  language: optional(oneOf(LANGUAGES)),
  region: optional(isString),
  setupDone: optional(isBoolean),
  notifications: optional(
    shapeOf<Preferences['notifications']>({
      warnings: isBoolean,
      blockedCalls: isBoolean,
      familyAlerts: isBoolean,
      familyHealth: isBoolean,
    }),
  ),
});

export function createSettings({core}: Needs): Settings {
  const {phone, notifier} = core.ports;
  const state = createStore<Preferences>(() => ({
    language: languageOf(phone.locale),
    region: phone.simRegions()[0] ?? regionOf(phone.locale) ?? 'US',
    setupDone: false,
    notifications: {
      warnings: true,
      blockedCalls: true,
      familyAlerts: true,
      familyHealth: true,
    },
  }));
  // Only choices are stored, so the rest follows the phone's language and SIM.
  let choices: Partial<Preferences> = {};

  async function apply(changes: Partial<Preferences>): Promise<void> {
    choices = {...choices, ...changes};
    if (changes.language) {
      await core.i18n.changeLanguage(changes.language);
    }
    state.setState(choices);
  }

  return {
    state,
    async load() {
      await apply((await core.data.read(KEY, areChoices)) ?? {});
    },
    async update(changes) {
      await apply(changes);
      await core.data.write({[KEY]: choices});
    },
    async notify(notice) {
      if (
        state.getState().notifications[notice.category] &&
        !core.lifetime.ended
      ) {
        await notifier.show(
          notice,
          core.i18n.t(`phoneNotices.category.${notice.category}`),
        );
      }
    },
  };
}
