import type {Member} from '@kithbell/contract/family';
import {useStore} from 'zustand';
import {useHousehold, useNow, useServices} from '../../shared/hooks';
import {memberHealth, type MemberHealth} from './memberHealth';

export function useMemberHealth(member: Member): MemberHealth {
  const {unlinkedDeviceIds} = useStore(useServices().keys.state);
  return memberHealth(useHousehold(), member, unlinkedDeviceIds, useNow());
}
