import {isRefusal, Refusal} from '@kithbell/contract/errors';
import {untilDone} from '../core/keepTrying';
import type {Household} from '../family/types';
import type {KeysContext} from './context';
import {createGrants, type GrantsRead} from './grants';
import {
  freshKeyring,
  withAdmin,
  withNewKey,
  type Keyring,
  type MadeKey,
} from './keyring';
import {gonePins, isAdminPhone, isBehind, isNewKeyDue} from './trust';

export interface Upkeep {
  /** Takes in what other phones sent, makes a key if one is due, and passes changes on. */
  run(): Promise<void>;
  startAfresh(): Promise<void>;
  transferAdmin(memberId: string): Promise<void>;
}

/** An admin's only phone, in a family that no phone has left, is the one that created it. */
export function isFoundingPhone({family, devices, me}: Household): boolean {
  return (
    me.role === 'admin' &&
    family.departures === 0 &&
    devices.filter(phone => phone.memberId === me.id).length === 1
  );
}

export function createUpkeep(context: KeysContext): Upkeep {
  const {core, family, vault, relay} = context;
  const {identity, server} = core;
  const grants = createGrants(context);

  async function makeKey(
    household: Household,
    ring: Keyring | null,
  ): Promise<MadeKey> {
    const highest = Math.max(
      ring?.newest.version ?? 0,
      context.notice()?.version ?? 0,
    );
    return {
      key: await core.ports.cryptography.newKey(),
      version: highest + 1,
      departures: household.family.departures,
    };
  }

  /** This phone is among the receivers, so it gets its own key back if the reply is lost. */
  async function publish(
    ring: Keyring,
    goneDeviceIds: string[] = [],
    grantsRead: GrantsRead = {},
  ): Promise<void> {
    const {version, departures} = ring.newest;
    await server.call('publishKey', {
      notice: {lineage: ring.lineage, version, departures},
      goneDeviceIds,
      grantsRead,
      revision: (await vault.read()).revision + 1,
      grants: await grants.wrap(ring, ring.pins),
    });
    await grants.keepOwn(ring);
  }

  async function beginLineage(household: Household): Promise<void> {
    const {ring, proposedLineage} = await vault.read();
    const made = await makeKey(household, ring);
    const lineage = proposedLineage ?? core.newId();
    await vault.update(() => ({proposedLineage: lineage}));
    const founder = {
      deviceId: identity.deviceId(),
      memberId: household.me.id,
      publicKey: (await identity.keyPair()).publicKey,
    };
    await publish(freshKeyring(lineage, founder, made, ring));
  }

  async function makeKeyIfDue(
    household: Household,
    grantsRead: GrantsRead,
  ): Promise<void> {
    const ring = context.linkedRing();
    const notice = context.notice();
    if (!ring) {
      return !notice && isFoundingPhone(household)
        ? beginLineage(household)
        : undefined;
    }
    const isOnItsWay =
      isBehind(ring, notice) &&
      (notice?.departures ?? 0) >= household.family.departures;
    if (
      household.me.role === 'admin' &&
      isAdminPhone(ring, identity.deviceId()) &&
      isNewKeyDue(ring, household) &&
      !isOnItsWay
    ) {
      const gone = gonePins(ring, household).map(pin => pin.deviceId);
      await publish(
        withNewKey(ring, await makeKey(household, ring), gone),
        gone,
        grantsRead,
      );
    }
  }

  /** Only a transfer that a person asked this phone for can be completed. */
  async function handOverTo(memberId: string | undefined): Promise<void> {
    await vault.update(({ring, successorId, revision}) =>
      ring &&
      memberId === successorId &&
      isAdminPhone(ring, identity.deviceId())
        ? {
            ring: withAdmin(ring, memberId),
            successorId: null,
            announced: revision + 1,
          }
        : {},
    );
  }

  const run = untilDone(core.lifetime, async () => {
    await vault.update(() => ({notice: context.notice()}));
    const household = context.household();
    // No need to wait for the listeners: the server refuses a key made from old news.
    if (household) {
      const grantsRead = await grants.receive(household);
      await handOverTo(
        household.members.find(({role}) => role === 'admin')?.id,
      );
      await makeKeyIfDue(household, grantsRead);
      await grants.send(household);
    }
  });

  return {
    run,
    async startAfresh() {
      const household = context.requireHousehold();
      if (household.me.role !== 'admin') {
        throw new Refusal('adminOnly');
      }
      await relay.heard();
      await beginLineage(household);
    },
    async transferAdmin(memberId) {
      await relay.heard();
      await run();
      const ring = context.linkedRing();
      if (context.requireHousehold().me.role !== 'admin') {
        throw new Refusal('adminOnly');
      }
      if (!ring?.pins.some(pin => pin.memberId === memberId)) {
        throw new Refusal('notLinked');
      }
      const successorId = isAdminPhone(ring, identity.deviceId())
        ? memberId
        : null;
      await vault.update(() => ({successorId}));
      try {
        await family.transferAdmin(memberId);
      } catch (error) {
        if (!isRefusal(error, 'unavailable')) {
          await vault.update(() => ({successorId: null}));
        }
        throw error;
      }
      await handOverTo(memberId);
      await run();
    },
  };
}
