import type {Wakeups} from '../ports/Phone';
import {onForeground} from './foreground';
import NativePhone from './specs/NativePhone';
import {removerOf} from './subscriptions';

export const wakeups: Wakeups = {
  onWake(listener) {
    const remove = removerOf(
      onForeground(listener),
      NativePhone.onWakeUp(({eventId}) =>
        listener().finally(() => NativePhone.finishWakeUp(eventId)),
      ),
    );
    NativePhone.listenForWakeUps();
    return remove;
  },
};
