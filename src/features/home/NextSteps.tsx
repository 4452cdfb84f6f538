import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Row, RowGroup, Section} from '../../shared/components';
import {useHousehold, useServices} from '../../shared/hooks';

/** What a new family's admin still has to do. */
export function NextSteps(): ReactElement | null {
  const {t} = useTranslation();
  const {isAdmin, members} = useHousehold();
  const {navigate} = useAppNavigation();
  const needsEmail = useStore(
    useServices().session.state,
    ({account}) => !account?.email,
  );
  const alone = members.length === 1;
  if (!isAdmin || !(alone || needsEmail)) {
    return null;
  }
  return (
    <Section title={t('home.next.title')}>
      <RowGroup>
        {alone && (
          <Row
            icon="personAdd"
            title={t('home.next.invite')}
            subtitle={t('home.next.inviteLine')}
            onPress={() => navigate('Invite')}
          />
        )}
        {needsEmail && (
          <Row
            icon="mail"
            title={t('home.next.email')}
            subtitle={t('home.next.emailLine')}
            onPress={() => navigate('Account')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
