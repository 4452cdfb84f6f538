import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Notice, Row} from '../../shared/components';
import {LinkReminders} from '../../shared/family/LinkReminders';
import {SignInLostRow} from '../../shared/family/SignInLostRow';
import {useDates, useHousehold, useServices} from '../../shared/hooks';

/** Whatever keeps this phone from working fully with its family. */
export function Reminders(): ReactElement {
  const {t} = useTranslation();
  const {core, plan, protection} = useServices();
  const {family, isKid} = useHousehold();
  const {navigate} = useAppNavigation();
  const dates = useDates();
  const {lapsed} = useStore(plan.state);
  const {emergencyUntil} = useStore(protection.state);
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
      <SignInLostRow />
      <LinkReminders />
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
