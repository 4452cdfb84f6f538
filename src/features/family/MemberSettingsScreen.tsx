import type {ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {useTranslation} from 'react-i18next';
import {useParams} from '../../navigation/routes';
import {Card, EmptyState, Row, Screen, Section} from '../../shared/components';
import {AdultsOnly} from '../../shared/family/AdultsOnly';
import {CallMember} from '../../shared/family/CallMember';
import {modeDelivery} from '../../shared/family/modeDelivery';
import {ModePicker} from '../../shared/family/ModePicker';
import {OfflineNotice} from '../../shared/family/OfflineNotice';
import {useHousehold} from '../../shared/hooks';
import {deliveryBadge} from '../../shared/lists/deliveryBadge';
import {MemberBlocks} from './MemberBlocks';
import {MemberHeading} from './MemberHeading';
import {MemberPhones} from './MemberPhones';
import {Membership} from './Membership';
import {PlatformLimits} from './PlatformLimits';
import {Recipients} from './Recipients';
import {TrustedNumbers} from './TrustedNumbers';
import {useMemberHealth} from './useMemberHealth';

export function MemberSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {memberId} = useParams<'MemberSettings'>();
  const member = useHousehold().members.find(({id}) => id === memberId);
  return (
    <Screen title={t('family.member.title')}>
      <AdultsOnly>
        {member ? (
          <MemberSettings member={member} />
        ) : (
          <EmptyState
            icon="person"
            title={t('family.member.gone.title')}
            message={t('family.member.gone.message')}
          />
        )}
      </AdultsOnly>
    </Screen>
  );
}

function MemberSettings({member}: {member: Member}): ReactElement {
  const {t} = useTranslation();
  const household = useHousehold();
  const {me, isAdmin, nameOf} = household;
  const health = useMemberHealth(member);
  const isMe = member.id === me.id;
  const whoChose = member.modeSetBy
    ? t('family.mode.setBy', {name: nameOf(member.modeSetBy)})
    : t('family.mode.adminChooses');
  return (
    <>
      <OfflineNotice />
      <Card>
        <MemberHeading member={member} health={health} />
        {!isMe && <CallMember memberId={member.id} variant="tinted" />}
      </Card>
      <Section
        title={t('family.mode.title')}
        hint={isAdmin ? undefined : whoChose}>
        {isAdmin ? (
          <ModePicker member={member} />
        ) : (
          <Row
            title={t(`family.mode.${member.mode}.name`)}
            subtitle={t(`family.mode.${member.mode}.line`)}
            badge={deliveryBadge(t, modeDelivery(household, member))}
          />
        )}
      </Section>
      {member.mode === 'kid' && <TrustedNumbers member={member} />}
      <Recipients member={member} />
      {!isMe && <MemberBlocks member={member} />}
      <MemberPhones member={member} phones={health.phones} />
      <PlatformLimits members={[member]} />
      {(isMe || isAdmin) && (
        <Membership member={member} phones={health.phones} />
      )}
    </>
  );
}
