import type {ProtectedChannel} from '@kithbell/contract/vocabulary';
import type {NavigatorScreenParams, RouteProp} from '@react-navigation/native';
import {useNavigation, useRoute} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {TipId} from '../shared/tips/catalogue';

export type TabParams = {
  Home: undefined;
  /** `text` was shared from another app, and is checked at once. */
  Check: {text?: string} | undefined;
  Inbox: undefined;
  /** Adults only. */
  Family: undefined;
  /** A child has the tips where adults have Family. */
  KidTips: undefined;
  More: undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignIn: undefined;

  CreateOrJoin: undefined;
  CreateFamily: undefined;
  JoinFamily: {code?: string} | undefined;
  ThisPhone: undefined;

  /** The permission steps as the last part of setting up. */
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With a channel, it asks only for what that channel needs. */
  Permissions: {channel: ProtectedChannel} | undefined;
  Activity: {channel: ProtectedChannel} | undefined;
  EventDetail: {eventId: string};
  Blocklist: undefined;
  LinkPhone: {deviceId?: string} | undefined;
  Invite: {replaceMemberId?: string} | undefined;
  MemberSettings: {memberId: string};
  AlertDetail: {alertId: string};
  Plan: undefined;
  Tips: undefined;
  Tip: {tipId: TipId};
  AlreadyPaid: undefined;
  Settings: undefined;
  Region: undefined;
  Account: undefined;
};

type AllParams = StackParams & TabParams;

type AppNavigation = NativeStackNavigationProp<StackParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** The params of the screen that the caller is in: `useParams<'Tip'>()`. */
export function useParams<Name extends keyof AllParams>(): AllParams[Name] {
  return useRoute<RouteProp<AllParams, Name>>().params as AllParams[Name];
}
