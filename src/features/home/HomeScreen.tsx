import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Logo, Screen} from '../../shared/components';
import {useHousehold} from '../../shared/hooks';
import {AdultHome} from './AdultHome';
import {KidHome} from './KidHome';

/** A longer name would crowd out the screen. */
const LONGEST_GREETED = 16;

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const {me, isKid} = useHousehold();
  return (
    <Screen
      title={
        me.displayName.length <= LONGEST_GREETED
          ? t('home.hello', {name: me.displayName})
          : t('common.appName')
      }
      leading={<Logo size={36} />}>
      {isKid ? <KidHome /> : <AdultHome />}
    </Screen>
  );
}
