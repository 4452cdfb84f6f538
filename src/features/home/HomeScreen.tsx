import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Logo, Screen} from '../../shared/components';
import {useHousehold} from '../../shared/hooks';
import {AdultHome} from './AdultHome';
import {KidHome} from './KidHome';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const {me, isKid} = useHousehold();
  return (
    <Screen
      title={t('home.hello', {name: me.displayName})}
      leading={<Logo size={36} />}>
      {isKid ? <KidHome /> : <AdultHome />}
    </Screen>
  );
}
