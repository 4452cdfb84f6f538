import type {ReactElement} from 'react';
import {whyMustStay} from '@kithbell/contract/roster';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Notice} from '../../shared/components';
import {LeaveFamilyRow} from '../../shared/family/LeaveFamilyRow';
import {useHousehold, useNow, useServices} from '../../shared/hooks';
import {SignOutRow} from './SignOutRow';

/** A child whom no adult can reach any more needs a way out. */
export function KidWayOut(): ReactElement | null {
  const {t} = useTranslation();
  const household = useHousehold();
  const {signInLost} = useStore(useServices().session.state);
  const stranded = !whyMustStay(household, household.me, useNow());
  return household.isKid && (signInLost || stranded) ? (
    <>
      <Notice
        tone="warning"
        message={t(
          signInLost ? 'settings.kid.cutOff' : 'settings.kid.stranded',
        )}
      />
      {signInLost ? <SignOutRow /> : <LeaveFamilyRow />}
    </>
  ) : null;
}
