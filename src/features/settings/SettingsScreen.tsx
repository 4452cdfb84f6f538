import type {ReactElement} from 'react';
import {LANGUAGES, type Language} from '@kithbell/contract/vocabulary';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Pills, Row, RowGroup, Screen, Section} from '../../shared/components';
import {AdultsOnly} from '../../shared/family/AdultsOnly';
import {useAction, useServices} from '../../shared/hooks';
import {DeletionRow} from './DeletionRow';
import {KidWayOut} from './KidWayOut';
import {NotificationChoices} from './NotificationChoices';
import {OwnNumberRow} from './OwnNumberRow';
import {describeRegion} from './regions';
import {SignOutRow} from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {session, settings} = useServices();
  const {navigate} = useAppNavigation();
  const {language, region} = useStore(settings.state);
  const {account} = useStore(session.state);
  const setLanguage = useAction((chosen: Language) =>
    settings.update({language: chosen}),
  );
  return (
    <Screen title={t('settings.title')}>
      <AdultsOnly>
        <Section title={t('settings.language.title')}>
          <Pills
            label={t('settings.language.title')}
            options={LANGUAGES.map(value => ({
              value,
              label: t(`settings.language.${value}`),
            }))}
            value={language}
            onChange={setLanguage.run}
          />
        </Section>
        <Section title={t('settings.you')}>
          <RowGroup>
            <Row
              icon="person"
              title={t('settings.account.title')}
              subtitle={account?.email ?? t('settings.account.noEmail')}
              onPress={() => navigate('Account')}
            />
            <OwnNumberRow />
            <Row
              icon="pin"
              title={t('settings.region.title')}
              subtitle={describeRegion(region, language)}
              onPress={() => navigate('Region')}
            />
          </RowGroup>
        </Section>
        <NotificationChoices />
        <RowGroup>
          <SignOutRow />
          <DeletionRow />
        </RowGroup>
      </AdultsOnly>
      <KidWayOut />
    </Screen>
  );
}
