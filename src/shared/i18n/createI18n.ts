import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import type {Language} from '@kithbell/contract/vocabulary';
import {en} from './en';
import {es} from './es';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}, es: {translation: es}},
    initAsync: false,
    // Strings go into native text views, which take no markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
