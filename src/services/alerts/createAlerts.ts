import {alertReach, MAX_NOTE_LENGTH} from '@kithbell/contract/alerts';
import {Refusal} from '@kithbell/contract/errors';
import {createStore} from 'zustand/vanilla';
import {keepTrying} from '../core/keepTrying';
import {oneAtATime} from '../core/oneAtATime';
import {thisDevice} from '../family/thisDevice';
import type {FamilyState} from '../family/types';
import type {Needs} from '../Services';
import {createAlertFeed} from './alertFeed';
import {createAlertListener, type AlertScope} from './alertListener';
import {createAlertSender} from './alertSender';
import {createAnnouncer} from './announcer';
import {inboxRows} from './inboxRows';
import {detailsOf} from './sealedParts';
import type {Alerts, InboxState} from './types';

export function createAlerts(
  services: Needs<'settings' | 'family' | 'keys'>,
): Alerts {
  const {core, family, keys} = services;
  const {lifetime, identity, ports} = core;
  const state = createStore<InboxState>(() => ({
    status: 'loading',
    alerts: [],
    hasMore: false,
    unread: 0,
  }));
  const announcer = createAnnouncer(services);
  const feed = createAlertFeed(services, changed => {
    publish();
    changed.forEach(opened => lifetime.run(() => announcer.announce(opened)));
  });
  const listener = createAlertListener(core, feed.take);
  const sender = createAlertSender(services, alert => feed.take([alert]));
  let listening = false;

  const refresh = keepTrying(lifetime, async () => {
    if (listening) {
      await feed.loadNewest();
    }
  });

  function publish(): void {
    const {household} = family.state.getState();
    if (!household) {
      return;
    }
    const {me, members} = household;
    const seesOthers = me.mode !== 'kid' && keys.state.getState().linked;
    const shownIds = (seesOthers ? members : [me]).map(({id}) => id);
    const alerts = inboxRows({
      stored: [...feed.held.values()].filter(({alert}) =>
        shownIds.includes(alert.memberId),
      ),
      outgoing: sender.alerts.state.getState().items,
      lateParts: sender.lateParts.state.getState().items,
      repeatOf: sender.repeatOf,
      memberId: me.id,
      deviceId: identity.deviceId(),
    });
    const unreadHere = alerts.filter(
      alert => alert.state === 'new' && alert.memberId !== me.id,
    );
    const unread = seesOthers ? unreadHere.length + feed.unreadBeyond() : 0;
    state.setState({...feed.paging(), alerts, unread});
  }

  function scopeOf({phase, household}: FamilyState): AlertScope | null {
    const phone = thisDevice(services);
    if (phase !== 'active' || !phone) {
      return null;
    }
    const {me} = household;
    return {
      familyId: household.family.id,
      memberId: me.id,
      reach: alertReach(me),
      phoneAddedAt: phone.addedAt,
    };
  }

  function beginListening(): void {
    lifetime.follow(family.state, scopeOf, scope => {
      listening = scope !== null;
      feed.reset();
      lifetime.run(refresh);
      return scope ? listener.listen(scope) : undefined;
    });
    // A member who goes takes their alerts along, unread ones included.
    lifetime.follow(
      family.state,
      ({household}) => household?.family.departures,
      () => lifetime.run(refresh),
    );
    lifetime.follow(
      keys.state,
      ({linked, keyVersion, canSeal}) => [linked, keyVersion, canSeal],
      () => [feed.reopen, sender.lateParts.flush].forEach(lifetime.run),
    );
  }

  return {
    state,
    async load() {
      await Promise.all([sender.load(), listener.load(), announcer.load()]);
    },
    start() {
      for (const outbox of [sender.alerts, sender.lateParts]) {
        lifetime.onEnd(outbox.state.subscribe(publish));
        outbox.start();
      }
      lifetime.follow(
        family.state,
        ({household}) => household?.members.flatMap(({id, mode}) => [id, mode]),
        publish,
      );
      lifetime.onWake(refresh);
      if (ports.push) {
        lifetime.onEnd(ports.push.onMessage(() => lifetime.run(refresh)));
      }
      beginListening();
    },
    raise: (kind, event) =>
      sender.raise({
        kind,
        channel: event.channel,
        verdict: event.result.verdict,
        details: detailsOf(event),
      }),
    signal: kind =>
      sender.raise({
        kind,
        channel: kind === 'emergencyCall' ? 'call' : 'manual',
        verdict: 'unknown',
        details: null,
      }),
    loadMore: oneAtATime(feed.loadOlder),
    async markSeen(id) {
      await feed.take([await core.server.call('markAlertSeen', {id})]);
    },
    async resolve(id, typedNote, answer) {
      const note = typedNote.trim();
      if ([...note].length > MAX_NOTE_LENGTH) {
        throw new Refusal('tooLarge');
      }
      const hasReply = note !== '' || answer !== undefined;
      await sender.resolve(
        id,
        hasReply ? {note, answer: answer ?? null} : null,
      );
    },
  };
}
