import type {ComponentType} from 'react';
import {ActivityScreen} from '../features/activity/ActivityScreen';
import {EventDetailScreen} from '../features/activity/EventDetailScreen';
import {BlocklistScreen} from '../features/blocklist/BlocklistScreen';
import {InviteScreen} from '../features/family/InviteScreen';
import {MemberSettingsScreen} from '../features/family/MemberSettingsScreen';
import {AlertDetailScreen} from '../features/inbox/AlertDetailScreen';
import {JoinFamilyScreen} from '../features/join/JoinFamilyScreen';
import {ThisPhoneScreen} from '../features/join/ThisPhoneScreen';
import {LinkPhoneScreen} from '../features/linking/LinkPhoneScreen';
import {CreateFamilyScreen} from '../features/onboarding/CreateFamilyScreen';
import {CreateOrJoinScreen} from '../features/onboarding/CreateOrJoinScreen';
import {SignInScreen} from '../features/onboarding/SignInScreen';
import {WelcomeScreen} from '../features/onboarding/WelcomeScreen';
import {PermissionsScreen} from '../features/permissions/PermissionsScreen';
import {SetupScreen} from '../features/permissions/SetupScreen';
import {PlanScreen} from '../features/plan/PlanScreen';
import {AccountScreen} from '../features/settings/AccountScreen';
import {RegionScreen} from '../features/settings/RegionScreen';
import {SettingsScreen} from '../features/settings/SettingsScreen';
import {AlreadyPaidScreen} from '../features/tips/AlreadyPaidScreen';
import {TipScreen} from '../features/tips/TipScreen';
import {TipsScreen} from '../features/tips/TipsScreen';
import type {StackParams} from './routes';
import {Tabs} from './Tabs';

export type Stage = 'signedOut' | 'noFamily' | 'newPhone' | 'setup' | 'active';

type Screens = Partial<Record<keyof StackParams, () => ComponentType>>;

/**
 * The screens of each stage, its opening screen first. Metro moves an import to
 * where it is used, so a screen's code loads only when its function is called.
 */
export const STAGES: Record<Stage, Screens> = {
  signedOut: {
    Welcome: () => WelcomeScreen,
    SignIn: () => SignInScreen,
  },
  noFamily: {
    CreateOrJoin: () => CreateOrJoinScreen,
    CreateFamily: () => CreateFamilyScreen,
    JoinFamily: () => JoinFamilyScreen,
  },
  newPhone: {
    ThisPhone: () => ThisPhoneScreen,
  },
  setup: {
    Setup: () => SetupScreen,
    LinkPhone: () => LinkPhoneScreen,
  },
  active: {
    Tabs: () => Tabs,
    SignIn: () => SignInScreen,
    Permissions: () => PermissionsScreen,
    Activity: () => ActivityScreen,
    EventDetail: () => EventDetailScreen,
    Blocklist: () => BlocklistScreen,
    LinkPhone: () => LinkPhoneScreen,
    Invite: () => InviteScreen,
    MemberSettings: () => MemberSettingsScreen,
    AlertDetail: () => AlertDetailScreen,
    Plan: () => PlanScreen,
    Tips: () => TipsScreen,
    Tip: () => TipScreen,
    AlreadyPaid: () => AlreadyPaidScreen,
    Settings: () => SettingsScreen,
    Region: () => RegionScreen,
    Account: () => AccountScreen,
  },
};
