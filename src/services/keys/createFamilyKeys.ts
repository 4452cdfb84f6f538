import {Refusal} from '@kithbell/contract/errors';
import {shallow} from 'zustand/vanilla/shallow';
import {createStore} from 'zustand/vanilla';
import {isBoolean, isNumber, shapeOf} from '../core/guards';
import {listenWhileActive} from '../family/listenWhileActive';
import type {Needs} from '../Services';
import {createKeysContext} from './context';
import {describeKeys} from './describeKeys';
import {openJson, paddedJson, purpose} from './envelope';
import {createLinking} from './linking';
import type {FamilyKeys, KeysState} from './types';
import {createUpkeep} from './upkeep';

/** Kept outside the secrets, which are too slow to read while a call rings. */
type Summary = Pick<KeysState, 'linked' | 'keyVersion' | 'canSeal'>;

const SUMMARY = 'keySummary';
const isSummary = shapeOf<Summary>({
  linked: isBoolean,
  keyVersion: isNumber,
  canSeal: isBoolean,
});
const summaryOf = ({linked, keyVersion, canSeal}: Summary): Summary => ({
  linked,
  keyVersion,
  canSeal,
});

export function createFamilyKeys({core, family}: Needs<'family'>): FamilyKeys {
  const {data, lifetime} = core;
  const {cryptography} = core.ports;
  const context = createKeysContext(core, family);
  const {vault, relay} = context;
  const upkeep = createUpkeep(context);
  const linking = createLinking(context, upkeep);
  const state = createStore<KeysState>(() => ({
    linked: false,
    keyVersion: 0,
    canSeal: false,
    offerFreshStart: false,
    unlinkedDeviceIds: [],
    linkableDeviceIds: [],
    attempts: {},
  }));

  function refresh(): void {
    const household = context.household();
    if (!household || !vault.state.getState().held) {
      return;
    }
    const before = state.getState();
    const next = describeKeys(
      context,
      household,
      linking.state.getState().attempts,
    );
    if (!shallow(summaryOf(next), summaryOf(before))) {
      lifetime.run(() => data.write({[SUMMARY]: summaryOf(next)}));
    }
    if (JSON.stringify(next) !== JSON.stringify(before)) {
      state.setState(next);
    }
  }

  function catchUp(): void {
    refresh();
    if (context.household()) {
      lifetime.run(upkeep.run);
      lifetime.run(linking.run);
    }
  }

  const binding = (documentId: string, keyVersion: number): string =>
    purpose(
      'data',
      context.requireHousehold().family.id,
      documentId,
      keyVersion,
    );

  return {
    state,
    async load() {
      state.setState((await data.read(SUMMARY, isSummary)) ?? {});
    },
    start() {
      lifetime.onEnd(vault.state.subscribe(refresh));
      lifetime.onEnd(linking.state.subscribe(refresh));
      lifetime.onEnd(family.state.subscribe(catchUp));
      lifetime.onEnd(relay.state.subscribe(catchUp));
      lifetime.onWake(catchUp);
      listenWhileActive(lifetime, family.state, relay.listen);
    },
    async seal(documentId, value) {
      // Secrets that cannot be read just now count as missing, so that an alert still goes.
      await vault.read().catch(() => undefined);
      const ring = context.sealingRing();
      const keyVersion = ring?.newest.version ?? 0;
      const key = ring?.keys[keyVersion];
      if (!key) {
        throw new Refusal('notLinked');
      }
      const ciphertext = await cryptography.seal(
        key,
        paddedJson(value),
        binding(documentId, keyVersion),
      );
      return {keyVersion, ciphertext};
    },
    async open(documentId, {keyVersion, ciphertext}) {
      const key = (await vault.read()).ring?.keys[keyVersion];
      return key
        ? openJson(
            cryptography,
            key,
            ciphertext,
            binding(documentId, keyVersion),
          )
        : undefined;
    },
    beginLink: linking.beginLink,
    confirmLink: linking.confirmLink,
    rejectLink: linking.rejectLink,
    startAfresh: upkeep.startAfresh,
    transferAdmin: upkeep.transferAdmin,
  };
}
