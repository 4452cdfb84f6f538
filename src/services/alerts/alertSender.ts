import type {Alert} from '@kithbell/contract/alerts';
import {isRefusal, Refusal, type RefusalCode} from '@kithbell/contract/errors';
import {createOutbox} from '../core/outbox';
import type {Outbox} from '../core/types';
import {thisDevice} from '../family/thisDevice';
import type {Sealed} from '../keys/types';
import type {Needs} from '../Services';
import {asksForAnswer} from './alertNotice';
import {
  isAutomatic,
  isLatePart,
  isOutgoingAlert,
  type LatePart,
  type OutgoingAlert,
} from './outgoing';
import {createRecentSeries} from './recentSeries';
import {sealDetails, sealReply, type Reply} from './sealedParts';

/** For each outbox, which bounds the storage of a phone that stays offline or unlinked. */
const MAX_WAITING = 1000;

const SEAL_TURNED_BACK: RefusalCode[] = [
  'notLinked',
  'conflict',
  'invalidInput',
];

export interface AlertSender {
  alerts: Outbox<OutgoingAlert>;
  lateParts: Outbox<LatePart>;
  load(): Promise<void>;
  repeatOf(outgoing: OutgoingAlert): string | null;
  raise(
    facts: Pick<OutgoingAlert, 'kind' | 'channel' | 'verdict' | 'details'>,
  ): Promise<string>;
  resolve(alertId: string, reply: Reply | null): Promise<void>;
}

export function createAlertSender(
  {core, family, keys}: Needs<'family' | 'keys'>,
  onStored: (alert: Alert) => Promise<void>,
): AlertSender {
  const {lifetime, server} = core;
  const {clock, push} = core.ports;
  const series = createRecentSeries(core.data);
  const alerts = createOutbox(core, {
    name: 'alerts',
    isValid: isOutgoingAlert,
    send: post,
  });
  const lateParts = createOutbox(core, {
    name: 'alertParts',
    isValid: isLatePart,
    send: sendLatePart,
  });

  /** The family is told at once, even when this phone has no key that the server would accept. */
  async function withOrWithoutSeal(
    seal: () => Promise<Sealed> | null,
    send: (sealed: Sealed | null) => Promise<Alert>,
  ): Promise<Alert> {
    try {
      return await send(await seal());
    } catch (error) {
      if (isRefusal(error) && !isRefusal(error, ...SEAL_TURNED_BACK)) {
        throw error;
      }
      return send(null);
    }
  }

  /** A failed push needs no retry, since the listener brings the alert too. */
  function pushTo(memberIds: string[], alertId: string): void {
    const tokens = (family.state.getState().household?.devices ?? [])
      .filter(({id}) => id !== core.identity.deviceId())
      .filter(({memberId}) => memberIds.includes(memberId))
      .flatMap(({pushToken}) => pushToken || []);
    if (push && tokens.length > 0) {
      lifetime.run(() => push.send(tokens, {alertId}));
    }
  }

  async function post(outgoing: OutgoingAlert): Promise<void> {
    const {id, details, raisedAt, ...facts} = outgoing;
    const alert = await withOrWithoutSeal(
      () => details && sealDetails(keys, id, details),
      sealed =>
        server.call('postAlert', {
          ...facts,
          id,
          details: sealed,
          ageMs: Math.max(0, Math.round(clock.now() - raisedAt)),
          repeatOf: series.repeatOf(outgoing),
        }),
    );
    // Writes are saved in order, so these land before the outbox lets the alert go.
    lifetime.run(() => series.remember(outgoing, alert));
    if (alert.id === id) {
      pushTo(alert.recipientIds, id);
      const hasRoom = lateParts.state.getState().items.length < MAX_WAITING;
      if (details && !alert.ciphertext && hasRoom) {
        const {expiresAt} = alert;
        lifetime.run(() =>
          lateParts.add({alertId: id, details, reply: null, expiresAt}),
        );
      }
    }
    await onStored(alert);
  }

  async function sendLatePart(part: LatePart): Promise<void> {
    const {alertId: id, details, reply, expiresAt} = part;
    if (expiresAt <= core.now() && !keys.state.getState().canSeal) {
      return;
    }
    if (details) {
      const sealed = await sealDetails(keys, id, details);
      await onStored(
        await server.call('addAlertDetails', {id, details: sealed}),
      );
    }
    if (reply) {
      const note = await sealReply(keys, id, reply);
      await onStored(await server.call('resolveAlert', {id, note}));
    }
  }

  return {
    alerts,
    lateParts,
    repeatOf: series.repeatOf,
    async load() {
      await Promise.all([alerts.load(), lateParts.load(), series.load()]);
    },
    async raise(facts) {
      const isFull = alerts.state.getState().items.length >= MAX_WAITING;
      if (isFull && isAutomatic(facts.kind)) {
        throw new Refusal('rateLimited');
      }
      const id = core.newId();
      await alerts.add({
        ...facts,
        id,
        raisedAt: clock.now(),
        happenedAt: Math.round(core.now()),
        notBefore: thisDevice({core, family})?.lastSeenAt ?? 0,
      });
      return id;
    },
    async resolve(id, reply) {
      let wentSealed = false;
      const alert = await withOrWithoutSeal(
        () => reply && sealReply(keys, id, reply),
        note => {
          wentSealed = note !== null;
          return server.call('resolveAlert', {id, note});
        },
      );
      if (asksForAnswer(alert)) {
        pushTo([alert.memberId], id);
      }
      await onStored(alert);
      if (reply && !wentSealed) {
        const {expiresAt} = alert;
        await lateParts.add({alertId: id, details: null, reply, expiresAt});
      }
    },
  };
}
