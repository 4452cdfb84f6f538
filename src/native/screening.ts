import type {CallTable} from '../domain/snapshot';
import type {IncomingCall, Screening} from '../ports/Screening';
import type {Spec} from './specs/NativeScreening';
import {removerOf} from './subscriptions';

/** `forPlatform` puts a call table in the form that the native side reads. */
export function createScreening(
  native: Spec,
  forPlatform: (table: CallTable) => object = table => table,
): Screening {
  /** A check that throws lets the item through, without making it wait for its deadline. */
  async function answer(
    eventId: number,
    decide: () => Promise<string | void>,
  ): Promise<void> {
    let action = 'allow';
    try {
      action = (await decide()) ?? action;
    } catch (error) {
      console.error('A check failed', error);
    }
    native.answer(eventId, action);
  }

  return {
    attach(handlers) {
      const remove = removerOf(
        native.onCall(({eventId, answerBy, ifLate, settled, ...call}) =>
          answer(eventId, () =>
            handlers.onCall({
              ...call,
              budgetMs: answerBy - Date.now(),
              ifLate: (ifLate ?? undefined) as IncomingCall['ifLate'],
              settled: (settled ?? undefined) as IncomingCall['settled'],
            }),
          ),
        ),
        native.onText(({eventId, fromNotification, ...text}) =>
          answer(eventId, () =>
            handlers.onText({
              ...text,
              via: fromNotification ? 'notification' : 'sms',
            }),
          ),
        ),
        native.onHost(({eventId, host}) =>
          answer(eventId, () => handlers.onHost(host)),
        ),
        native.onOutgoingCall(({eventId, to, emergency}) =>
          answer(eventId, () => handlers.onOutgoingCall(to, emergency)),
        ),
      );
      native.setListening(true);
      return () => {
        native.setListening(false);
        remove();
      };
    },
    setBackgroundWork: ({webFilter, stayAwake, notice}) =>
      native.setBackgroundWork(
        webFilter,
        stayAwake,
        notice.channelName,
        notice.title,
        notice.body,
      ),
    publishCallTable: table =>
      native.publishCallTable(JSON.stringify(forPlatform(table))),
    publishSnapshot: (snapshot, changedShards) =>
      native.publishSnapshot(
        JSON.stringify(snapshot),
        JSON.stringify(changedShards),
      ),
    forgetHosts: () => native.forgetHosts(),
    takeStoppedPages: () => native.takeStoppedPages(),
    reset: () => native.reset(),
  };
}
