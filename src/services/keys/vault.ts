import {Refusal} from '@kithbell/contract/errors';
import type {KeyNotice} from '@kithbell/contract/keys';
import {createStore} from 'zustand/vanilla';
import {createTurns} from '../core/createTurns';
import {isNumber, isString, nullOr, recordOf, shapeOf} from '../core/guards';
import type {Core, Watched} from '../core/types';
import {isKeyring, type Keyring} from './keyring';

const SECRET_NAME = 'familyKeys.1';

export interface Held {
  ring: Keyring | null;
  /** The last one heard, for a start without the network. */
  notice: KeyNotice | null;
  /** Rises with every change to `ring`. */
  revision: number;
  /** The revision that each other phone was last sent. */
  sent: Record<string, number>;
  /** A revision that every phone must hear of from this one, even if it is not the admin's. */
  announced: number;
  /** Two steps whose reply may have been lost: a fresh start, and a transfer to this member. */
  proposedLineage: string | null;
  successorId: string | null;
}

export interface Vault {
  /** Null until first read. */
  state: Watched<{held: Held | null}>;
  read(): Promise<Held>;
  /** Changes run in turn, and take effect only once stored. */
  update(change: (held: Held) => Partial<Held>): Promise<Held>;
}

const isCount = (value: unknown): value is number =>
  Number.isSafeInteger(value);

export const isKeyNotice = shapeOf<KeyNotice>({
  lineage: isString,
  version: isCount,
  departures: isCount,
});

const isHeld = shapeOf<Held>({
  ring: nullOr(isKeyring),
  notice: nullOr(isKeyNotice),
  revision: isNumber,
  sent: recordOf(isNumber),
  announced: isNumber,
  proposedLineage: nullOr(isString),
  successorId: nullOr(isString),
});

function parseHeld(text: string | null): Held | undefined {
  try {
    const parsed: unknown = JSON.parse(text ?? 'null');
    return isHeld(parsed) ? parsed : undefined;
  } catch {
    return undefined;
  }
}

export function createVault({ports: {secrets}, now}: Core): Vault {
  const state = createStore<{held: Held | null}>(() => ({held: null}));
  const inTurn = createTurns();

  async function load(): Promise<Held> {
    const text = await secrets.get(SECRET_NAME).catch(() => {
      throw new Refusal('unavailable');
    });
    const held = parseHeld(text) ?? {
      ring: null,
      notice: null,
      // Outranks whatever this phone sent before it lost its secrets.
      revision: Math.round(now()),
      sent: {},
      announced: 0,
      proposedLineage: null,
      successorId: null,
    };
    state.setState({held});
    return held;
  }

  async function apply(change: (held: Held) => Partial<Held>): Promise<Held> {
    const before = state.getState().held ?? (await load());
    const held = {...before, ...change(before)};
    if (JSON.stringify(held) === JSON.stringify(before)) {
      return before;
    }
    if (JSON.stringify(held.ring) !== JSON.stringify(before.ring)) {
      held.revision += 1;
    }
    await secrets.set(SECRET_NAME, JSON.stringify(held)).catch(() => {
      throw new Refusal('saveFailed');
    });
    state.setState({held});
    return held;
  }

  const update: Vault['update'] = change => inTurn(() => apply(change));

  return {
    state,
    update,
    read: async () => state.getState().held ?? update(() => ({})),
  };
}
