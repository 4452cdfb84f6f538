import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Notice, Row} from '../../shared/components';
import {useDates, useHousehold, useServices} from '../../shared/hooks';
import {useNeedsLinking} from '../../shared/hooks/useNeedsLinking';

/** Whatever keeps this phone from working fully with its family. */
export function Reminders(): ReactElement {
  const {t} = useTranslation();
  const {core, session, keys, plan, protection} = useServices();
  const {devices, family, isKid, nameOf} = useHousehold();
  const {navigate} = useAppNavigation();
  const dates = useDates();
  const {account, signInLost} = useStore(session.state);
  const {linkableDeviceIds} = useStore(keys.state);
  const needsLinking = useNeedsLinking();
  const {lapsed} = useStore(plan.state);
  const {emergencyUntil} = useStore(protection.state);
  const waiting = devices.filter(({id}) => linkableDeviceIds.includes(id));
  return (
    <>
      {emergencyUntil > core.now() && (
        <Notice
          icon="phone"
          title={t('home.emergency.title')}
          message={t('home.emergency.message', {
            until: dates.dateTime(emergencyUntil),
          })}
        />
      )}
      {signInLost && (
        <Row
          icon="key"
          tone="danger"
          title={t('home.signInLost.title')}
          subtitle={t('home.signInLost.line')}
          onPress={() => navigate(account?.email ? 'SignIn' : 'Settings')}
        />
      )}
      {needsLinking && (
        <Row
          icon="link"
          tone="warning"
          title={t('home.unlinked.title')}
          subtitle={t('home.unlinked.line')}
          onPress={() => navigate('LinkPhone')}
        />
      )}
      {waiting.map(({id, memberId, model}) => (
        <Row
          key={id}
          icon="link"
          tone="warning"
          title={t('home.waiting.title', {name: nameOf(memberId)})}
          subtitle={t('home.waiting.line', {model})}
          onPress={() => navigate('LinkPhone', {deviceId: id})}
        />
      ))}
      {lapsed && family.planId === 'free' && !isKid && (
        <Row
          icon="star"
          tone="warning"
          title={t('plan.lapsed.title')}
          subtitle={t('home.lapsed')}
          onPress={() => navigate('Plan')}
        />
      )}
    </>
  );
}
