import type {CallRequest} from '@kithbell/contract/calls';
import {isRefusal} from '@kithbell/contract/errors';
import type {Roster} from '@kithbell/contract/roster';
import {createStore} from 'zustand/vanilla';
import {isString} from '../core/guards';
import type {Needs} from '../Services';
import {depart} from '../session/departure';
import {createHouseholdStore} from './householdStore';
import {createHouseholdSync} from './householdSync';
import {SHARED_LOCALE, shareLocale} from './shareLocale';
import type {FamilyService, Person} from './types';

const UNSHARED_NUMBER = 'unsharedNumber';

type Newcomer = Omit<CallRequest<'joinFamily'>, 'code'>;

export function createFamilyService(
  needs: Needs<'settings' | 'session'>,
): FamilyService {
  const {core, settings} = needs;
  const {data, server} = core;
  const store = createHouseholdStore(needs);
  const {
    apply,
    refresh,
    retry,
    start: startSync,
  } = createHouseholdSync(needs, store);
  const unsharedNumber = createStore<{number: string | null}>(() => ({
    number: null,
  }));
  /** Invites asked for and not yet received, by whom they are for. */
  const inviteRequests = new Map<string | undefined, string>();

  /** Reading the model loads a native module, which a ringing call must not wait for. */
  function describePhone(): Newcomer['phone'] {
    const {platform, model} = core.ports.phone;
    return {platform, model};
  }

  function keepNumber(number: string | null): Promise<void> {
    unsharedNumber.setState({number});
    return data.write({[UNSHARED_NUMBER]: number ?? undefined});
  }

  async function enrol(
    {displayName, ownNumber}: Person,
    request: (newcomer: Newcomer) => Promise<Roster>,
  ): Promise<void> {
    const locale = settings.state.getState().language;
    // Kept first: the server may enrol this phone even if its answer is lost.
    if (!store.state.getState().household) {
      await keepNumber(ownNumber);
      await data.write({[SHARED_LOCALE]: locale});
    }
    try {
      await apply(() => request({displayName, locale, phone: describePhone()}));
    } catch (error) {
      if (isRefusal(error, 'unavailable', 'alreadyInFamily')) {
        retry();
      }
      throw error;
    }
  }

  return {
    state: store.state,
    unsharedNumber,
    async load() {
      const [number = null] = await Promise.all([
        data.read(UNSHARED_NUMBER, isString),
        store.load(),
      ]);
      unsharedNumber.setState({number});
    },
    start() {
      startSync();
      shareLocale(needs, store.state);
    },
    clearUnsharedNumber: () => keepNumber(null),
    refresh,
    retry,

    create: (name, person) =>
      enrol(person, founder => server.call('createFamily', {name, ...founder})),
    join: (code, person) =>
      enrol(person, joiner => server.call('joinFamily', {code, ...joiner})),
    addThisPhone: replaceDeviceId =>
      apply(() =>
        server.call('addPhone', {phone: describePhone(), replaceDeviceId}),
      ),

    async createInvite(replaceMemberId) {
      const requestId = inviteRequests.get(replaceMemberId) ?? core.newId();
      inviteRequests.delete(replaceMemberId);
      try {
        return await server.call('createInvite', {requestId, replaceMemberId});
      } catch (error) {
        inviteRequests.set(replaceMemberId, requestId);
        throw error;
      }
    },
    listInvites: () => server.call('listInvites', {}),
    revokeInvite: code => server.call('revokeInvite', {code}),

    setMode: (memberId, mode) =>
      apply(() => server.call('setMode', {memberId, mode})),
    setTrustedRecipients: (memberId, recipientIds) =>
      apply(() =>
        server.call('setTrustedRecipients', {memberId, recipientIds}),
      ),
    removeMember: memberId =>
      apply(() => server.call('removeMember', {memberId})),
    removePhone: deviceId =>
      apply(() => server.call('removePhone', {deviceId})),
    transferAdmin: memberId =>
      apply(() => server.call('transferAdmin', {memberId})),
    claimAdmin: () => apply(() => server.call('claimAdmin', {})),
    leave: () => depart(core, 'left'),
  };
}
