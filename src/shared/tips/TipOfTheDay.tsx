import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Section} from '../components';
import {useServices} from '../hooks';
import {tipOfTheDay} from './catalogue';
import {TipCard} from './TipCard';
import {useReader} from './useReader';

export function TipOfTheDay(): ReactElement {
  const {t} = useTranslation();
  const {core, tips} = useServices();
  const {doneAt} = useStore(tips.state);
  const id = tipOfTheDay(useReader(), doneAt, core.now());
  return (
    <Section title={t('tips.ofTheDay')}>
      <TipCard id={id} />
    </Section>
  );
}
