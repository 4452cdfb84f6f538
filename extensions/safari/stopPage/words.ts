import type {Language} from '@kithbell/contract/vocabulary';

interface Words {
  close: string;
  mistakeForAdult: string;
  mistakeForChild: string;
}

/** What only this page says. The verdict's own words are the app's. */
export const WORDS: Record<Language, Words> = {
  en: {
    close: 'Close this page',
    mistakeForAdult:
      'Sure that this site is real? Open Kithbell and find it under Activity.',
    mistakeForChild:
      'You did nothing wrong. If you need this page, ask a grown-up.',
  },
  es: {
    close: 'Cerrar esta página',
    mistakeForAdult:
      '¿Sabe con certeza que este sitio es real? Abra Kithbell y búsquelo en Actividad.',
    mistakeForChild:
      'No hiciste nada malo. Si necesitas esta página, pregúntale a un adulto.',
  },
};
