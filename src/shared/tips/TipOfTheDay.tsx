import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Section} from '../components';
import {useNow, useServices} from '../hooks';
import {tipOfTheDay} from './catalogue';
import {TipCard} from './TipCard';
import {useReader} from './useReader';

export function TipOfTheDay(): ReactElement {
  const {t} = useTranslation();
  const {doneAt} = useStore(useServices().tips.state);
  const id = tipOfTheDay(useReader(), doneAt, useNow());
  return (
    <Section title={t('tips.ofTheDay')}>
      <TipCard id={id} />
    </Section>
  );
}
