import {LANGUAGES, type Language} from '@kithbell/contract/vocabulary';

const subtags = (locale: string): string[] => locale.split(/[-_@]/);

export function languageOf(locale: string): Language {
  const spoken = subtags(locale)[0]?.toLowerCase();
  return LANGUAGES.find(language => language === spoken) ?? 'en';
}

export function regionOf(locale: string): string | undefined {
  return subtags(locale)
    .slice(1)
    .find(subtag => /^[A-Z]{2}$/.test(subtag));
}
