import type {z} from 'zod';
import {alertCalls} from './alert';
import {communityCalls} from './community';
import {keyCalls} from './key';
import {listCalls} from './list';
import {membershipCalls} from './membership';

export const calls = {
  ...communityCalls,
  ...membershipCalls,
  ...keyCalls,
  ...listCalls,
  ...alertCalls,
};

type Calls = typeof calls;

export type CallName = keyof Calls;
export type CallRequest<Name extends CallName> = z.input<Calls[Name]['input']>;
export type CallInput<Name extends CallName> = z.output<Calls[Name]['input']>;
export type CallReply<Name extends CallName> = NonNullable<
  Calls[Name]['reply']
>['type'];
