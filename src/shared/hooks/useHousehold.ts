import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {Household} from '../../services/family/types';
import {useServices} from './useServices';

export interface MyHousehold extends Household {
  isKid: boolean;
  isAdmin: boolean;
  /** Also words a member who has since left. */
  nameOf: (memberId: string | null) => string;
}

/** For screens that only a member of a family can reach. */
export function useHousehold(): MyHousehold {
  const {t} = useTranslation();
  const household = useStore(
    useServices().family.state,
    state => state.household,
  );
  if (!household) {
    throw new Error('This screen needs a family.');
  }
  return {
    ...household,
    isKid: household.me.mode === 'kid',
    isAdmin: household.me.role === 'admin',
    nameOf: memberId =>
      household.members.find(({id}) => id === memberId)?.displayName ??
      t('common.formerMember'),
  };
}
