import {isRefusal, Refusal} from '@kithbell/contract/errors';
import type {Link, LinkMessage} from '@kithbell/contract/keys';
import {createStore} from 'zustand/vanilla';
import {unique} from '../../domain/unique';
import {untilDone} from '../core/keepTrying';
import type {Watched} from '../core/types';
import {createAttempt, type Attempt} from './attempt';
import {beginComparison} from './comparison';
import type {KeysContext} from './context';
import type {FamilyKeys, LinkAttempt} from './types';
import type {Upkeep} from './upkeep';

export interface Linking extends Pick<
  FamilyKeys,
  'beginLink' | 'confirmLink' | 'rejectLink'
> {
  state: Watched<{attempts: LinkAttempt[]}>;
  /** Answers what has been relayed, and sends whatever has yet to get through. */
  run(): Promise<void>;
}

const isUnderWay = (attempt: Attempt | undefined): boolean =>
  attempt !== undefined && !['linked', 'failed'].includes(attempt.view().step);

export function createLinking(context: KeysContext, upkeep: Upkeep): Linking {
  const {core, relay, vault} = context;
  const {identity, lifetime, server} = core;
  const state = createStore<{attempts: LinkAttempt[]}>(() => ({attempts: []}));
  const attempts = new Map<string, Attempt>();
  const posted = new WeakSet<LinkMessage>();

  function show(): void {
    state.setState({attempts: [...attempts.values()].map(each => each.view())});
  }

  async function post(joinerId: string, {comparison}: Attempt): Promise<void> {
    const message = comparison.message();
    if (posted.has(message)) {
      return;
    }
    try {
      await server.call('postLinkMessage', {joinerId, message});
      posted.add(message);
    } catch (error) {
      if (!isRefusal(error, 'unavailable', 'rateLimited', 'unauthenticated')) {
        comparison.abandon();
        posted.add(comparison.message());
        show();
      }
      throw error;
    }
  }

  /** A restart loses the nonce, so the other phone must not wait for that attempt. */
  async function withdrawLeftover(joinerId: string, link: Link): Promise<void> {
    const own = [link.joiner, link.sponsor].find(
      side => side?.deviceId === identity.deviceId(),
    );
    const isKeyringOnItsWay = own === link.sponsor && own?.confirmation;
    if (own && !own.abandoned && !isKeyringOnItsWay) {
      await server.call('postLinkMessage', {
        joinerId,
        message: {...own, abandoned: true},
      });
    }
  }

  async function attend(joinerId: string): Promise<void> {
    const link = relay.state.getState().links?.get(joinerId);
    const attempt = attempts.get(joinerId);
    await attempt?.advance(link).finally(show);
    const isOwnAndOver =
      joinerId === identity.deviceId() && link?.joiner && !isUnderWay(attempt);
    if (isOwnAndOver && context.linkedRing()) {
      await server.call('closeLink', {});
    } else if (attempt && attempt.view().step !== 'linked') {
      await post(joinerId, attempt);
    } else if (link && !attempt) {
      await withdrawLeftover(joinerId, link);
    }
  }

  const run = untilDone(lifetime, async () => {
    await vault.read();
    const relayed = relay.state.getState().links?.keys() ?? [];
    const work = unique([...attempts.keys(), ...relayed]).map(attend);
    await Promise.allSettled(work);
    await Promise.all(work);
  });

  function requireEntitled(joinerId: string): void {
    const household = context.requireHousehold();
    const joiner = household.devices.find(({id}) => id === joinerId);
    if (!context.linkedRing()) {
      throw new Refusal('notLinked');
    }
    if (joiner && !context.maySponsor(joiner)) {
      throw new Refusal('adminOnly');
    }
  }

  async function decide(
    joinerId: string,
    decision: 'confirm' | 'reject',
  ): Promise<void> {
    attempts.get(joinerId)?.[decision]();
    show();
    lifetime.run(run);
  }

  return {
    state,
    run,
    async beginLink(joinerId) {
      const {family, me} = context.requireHousehold();
      const deviceId = identity.deviceId();
      const role = joinerId === deviceId ? 'joiner' : 'sponsor';
      if (role === 'sponsor') {
        await vault.read();
        requireEntitled(joinerId);
      }
      const {publicKey, privateKey} = await identity.keyPair();
      const comparison = await beginComparison({
        cryptography: core.ports.cryptography,
        familyId: family.id,
        role,
        own: {deviceId, memberId: me.id, publicKey},
        privateKey,
      });
      if (!isUnderWay(attempts.get(joinerId))) {
        attempts.set(
          joinerId,
          createAttempt(context, joinerId, comparison, upkeep.run),
        );
        show();
      }
      await run();
    },
    confirmLink: joinerId => decide(joinerId, 'confirm'),
    rejectLink: joinerId => decide(joinerId, 'reject'),
  };
}
