import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation, useParams} from '../../navigation/routes';
import type {InboxAlert} from '../../services/alerts/types';
import {Avatar, Notice, Row, Screen} from '../../shared/components';
import {OfflineNotice} from '../../shared/family/OfflineNotice';
import {useHousehold, useServices} from '../../shared/hooks';
import {AlertActions} from './AlertActions';
import {AlertEvidence} from './AlertEvidence';
import {AlertSummary} from './AlertSummary';
import {BlockForFamily} from './BlockForFamily';
import {MissingAlert} from './MissingAlert';
import {TrustSender} from './TrustSender';

export function AlertDetailScreen(): ReactElement {
  const {t} = useTranslation();
  const {alertId} = useParams<'AlertDetail'>();
  const alert = useStore(useServices().alerts.state, ({alerts}) =>
    alerts.find(({id}) => id === alertId),
  );
  return (
    <Screen key={alertId} title={t('inbox.alert')}>
      <OfflineNotice />
      {alert ? <AlertDetail alert={alert} /> : <MissingAlert />}
    </Screen>
  );
}

function AlertDetail({alert}: {alert: InboxAlert}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {isKid, nameOf} = useHousehold();
  const {details, memberId} = alert;
  const name = nameOf(memberId);
  const actions = !isKid && <AlertActions alert={alert} />;
  const evidenceFirst = alert.kind === 'question';
  return (
    <>
      <AlertSummary alert={alert} />
      {!evidenceFirst && actions}
      {alert.detailsLocked && (
        <Notice
          icon="lock"
          tone="neutral"
          title={t('inbox.details.locked.title')}
          message={t('inbox.details.locked.message')}
        />
      )}
      {details && <AlertEvidence details={details} channel={alert.channel} />}
      {evidenceFirst && actions}
      {!isKid && (
        <>
          {details?.sender && (
            <TrustSender alert={alert} sender={details.sender} />
          )}
          {details?.target && <BlockForFamily target={details.target} />}
          <Row
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t('family.member.title')}
            onPress={() => navigate('MemberSettings', {memberId})}
          />
        </>
      )}
    </>
  );
}
