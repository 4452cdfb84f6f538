import type {ScreeningHandlers} from '../../ports/Screening';
import {nextTick} from './nextTick';
import {pause} from './pause';
import type {Core} from './types';

/** The platform hands over a waiting call from another thread. */
const HAND_OVER_MS = 50;

/** Attaches the handlers, and resolves once a call that woke the app has had its answer. */
export async function answerWaitingCall(
  {lifetime, ports: {clock, screening}}: Core,
  handlers: ScreeningHandlers,
): Promise<void> {
  let answer: ReturnType<ScreeningHandlers['onCall']> | undefined;
  lifetime.onEnd(
    screening.attach({
      ...handlers,
      onCall: call => (answer = handlers.onCall(call)),
    }),
  );
  await pause(clock, HAND_OVER_MS);
  await Promise.allSettled([answer]);
  await nextTick(clock);
}
