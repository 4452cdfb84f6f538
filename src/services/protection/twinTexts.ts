import {MINUTE} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import {identitiesOf, isBareName, type Sender} from '../../domain/senders';
import type {IncomingText} from '../../ports/Screening';

/** A sleeping phone can hand over a notification minutes after its SMS. */
const TWIN_WINDOW = 10 * MINUTE;
const MAX_WAITING = 50;
/** Notifications cut long messages short. */
const COMPARED_LENGTH = 300;

export interface Arrival {
  via: IncomingText['via'];
  sender: Sender;
  wording: string;
  at: Instant;
}

/** Pairs an SMS with the notification of the same message. Words stay in memory only. */
export interface Twins<Kept> {
  /** Finds and forgets the message's earlier arrival by the other route. */
  take(arrival: Arrival): (Arrival & {kept: Kept}) | undefined;
  expect(arrival: Arrival, kept: Kept): void;
}

const opening = ({wording}: Arrival): string =>
  wording
    .slice(0, 2 * COMPARED_LENGTH)
    .replace(/\s+/g, '')
    .slice(0, COMPARED_LENGTH);

function mayBeSame(one: Sender, other: Sender): boolean {
  return (
    isBareName(one) ||
    isBareName(other) ||
    one.subject?.value === other.subject?.value ||
    identitiesOf(one).some(({value}) =>
      identitiesOf(other).some(reading => reading.value === value),
    )
  );
}

export function createTwins<Kept>(): Twins<Kept> {
  let waiting: Array<Arrival & {kept: Kept}> = [];
  return {
    take(arrival) {
      const recent = waiting.filter(
        ({at}) => Math.abs(arrival.at - at) < TWIN_WINDOW,
      );
      const twin = recent.find(
        earlier =>
          earlier.via !== arrival.via &&
          mayBeSame(earlier.sender, arrival.sender) &&
          opening(earlier) === opening(arrival),
      );
      waiting = recent.filter(earlier => earlier !== twin);
      return twin;
    },
    expect(arrival, kept) {
      waiting = [{...arrival, kept}, ...waiting].slice(0, MAX_WAITING);
    },
  };
}
