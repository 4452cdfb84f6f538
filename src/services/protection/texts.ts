import {textItem} from '../../domain/items';
import {
  isBareName,
  parseNotifiedSender,
  parseSender,
  type Sender,
} from '../../domain/senders';
import {warns} from '../../domain/verdicts';
import type {ScreeningHandlers} from '../../ports/Screening';
import {pause} from '../core/pause';
import type {Outcome} from './outcomes';
import type {Path} from './path';
import {regionsOrSetting} from './regions';
import {createTwins, type Arrival} from './twinTexts';

/** How long a notification that shows only a name waits for the SMS with the number. */
const WAIT_FOR_SMS_MS = 1500;

interface Checked {
  outcome: Outcome;
  answer: 'allow' | 'dismiss';
}

/** One message, by however many routes it comes. */
interface Message {
  eventId: string;
  checked?: Promise<Checked>;
}

/** A name with no number behind it may be a parent's, so it is hidden only when the message warns. */
function answerFor(
  {silent, result}: Outcome,
  sender: Sender,
): Checked['answer'] {
  return silent && (!isBareName(sender) || warns(result)) ? 'dismiss' : 'allow';
}

/** Takes the earlier event's place, and repeats neither its notification nor its alert. */
function replacing(earlier: Outcome, outcome: Outcome): Outcome {
  return {
    ...outcome,
    at: earlier.at,
    silent: outcome.silent || (warns(earlier.result) && !earlier.silent),
    alert: earlier.alert ? null : outcome.alert,
  };
}

export function createTextScreen(path: Path): ScreeningHandlers['onText'] {
  const {core, settings, checker, outcomes} = path;
  const twins = createTwins<Message>();

  async function decide(
    {sender, wording}: Arrival,
    regions: string[],
  ): Promise<Outcome> {
    try {
      const result = await checker.check(textItem(wording, sender, regions));
      return outcomes.decide('sms', result, {sender});
    } catch (error) {
      return outcomes.unchecked('sms', error);
    }
  }

  async function check(
    arrival: Arrival,
    regions: string[],
    {eventId, checked: earlier}: Message,
  ): Promise<Checked> {
    const outcome = await decide(arrival, regions);
    outcomes.recordAfterAnswer(
      earlier ? replacing((await earlier).outcome, outcome) : outcome,
      eventId,
    );
    return {outcome, answer: answerFor(outcome, arrival.sender)};
  }

  return async ({from, parts, via, contactNumbers = [], regions: sims}) => {
    const regions = regionsOrSetting(sims, settings);
    const sender =
      via === 'sms'
        ? parseSender(from, regions)
        : parseNotifiedSender(from, contactNumbers, regions);
    const arrival = {via, sender, wording: parts.join(''), at: core.now()};
    const twin = twins.take(arrival);
    const message = twin?.kept ?? {eventId: core.newId()};
    if (!twin) {
      twins.expect(arrival, message);
      if (sender.is === 'named') {
        await pause(core.ports.clock, WAIT_FOR_SMS_MS);
      }
    }
    const tellsMore =
      via === 'sms' &&
      (twin?.sender.is !== sender.is ||
        twin.wording.length < arrival.wording.length);
    if (!message.checked || tellsMore) {
      message.checked = check(arrival, regions, message);
    }
    return (await message.checked).answer;
  };
}
