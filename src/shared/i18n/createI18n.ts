import 'intl-pluralrules';
import {createInstance, type i18n, type TFunction} from 'i18next';
import type {Language, Mode} from '@kithbell/contract/vocabulary';
import {en} from './en';
import enChild from './en/child.json';
import {es} from './es';
import esChild from './es/child.json';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {
      en: {translation: en, child: enChild},
      es: {translation: es, child: esChild},
    },
    // Every language is complete, and a fallback would put English for a child before Spanish for all.
    fallbackLng: false,
    fallbackNS: 'translation',
    initAsync: false,
    // Strings go into native text views, which take no markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}

/** `child` rewords only the strings that don't suit a child. */
export function namespaceFor(mode: Mode | undefined): string {
  return mode === 'kid' ? 'child' : 'translation';
}

/** For words outside a screen, such as a notification's. */
export function translatorFor(instance: i18n, mode: Mode): TFunction {
  return instance.getFixedT(null, namespaceFor(mode) as 'translation');
}
