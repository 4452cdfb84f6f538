import type {ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Row, RowGroup, Section} from '../../shared/components';
import {useHousehold, useServices} from '../../shared/hooks';
import {ConcernAdvice} from './Advice';
import type {PhoneHealth} from './memberHealth';
import {PhoneCard} from './PhoneCard';

interface Props {
  member: Member;
  phones: PhoneHealth[];
}

export function MemberPhones({member, phones}: Props): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {me, isAdmin} = useHousehold();
  const email = useStore(
    useServices().session.state,
    ({account}) => account?.email,
  );
  const isMe = member.id === me.id;
  const hasPhone = phones.length > 0;
  const name = member.displayName;
  return (
    <Section title={t('family.phone.title')}>
      {!hasPhone && <ConcernAdvice concern="noPhone" member={member} />}
      {phones.map(phone => (
        <PhoneCard key={phone.device.id} member={member} phone={phone} />
      ))}
      {isMe && (
        <Row
          icon="add"
          title={t('family.phone.addOrReplace')}
          subtitle={
            email
              ? t('family.phone.signInThere', {email})
              : t('family.phone.needsEmail')
          }
          onPress={() => navigate('Account')}
        />
      )}
      {isAdmin && !isMe && (
        <RowGroup>
          <Row
            icon={hasPhone ? 'refresh' : 'add'}
            title={t(hasPhone ? 'family.phone.replace' : 'family.phone.add')}
            subtitle={t('family.phone.replaceLine', {name})}
            onPress={() => navigate('Invite', {replaceMemberId: member.id})}
          />
          {hasPhone && member.mode !== 'kid' && (
            <Row
              icon="add"
              tone="neutral"
              title={t('family.phone.add')}
              subtitle={t('family.phone.theySignIn', {name})}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
