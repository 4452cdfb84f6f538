import {addReports, loadSamples} from '../../../dev/samples/load';
import {buildWatchList} from '../../../functions/src/community/watchList/build';
import type {Subject} from '../../../src/domain/types';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';

export async function startServerWithSamples() {
  const server = await startServer();
  await loadSamples(server.context);
  return server;
}

/** What a phone stores, shows and sends because of `act`. */
export async function effectsOf<Answer>(
  phone: TestPhone,
  act: () => Promise<Answer>,
) {
  await phone.settled();
  const before = await phone.services.activity.history();
  const [shown, sent] = [phone.shown.length, phone.sent.length];
  const answer = await act();
  await phone.settled();
  const calls = (name: string) =>
    phone.sent
      .slice(sent)
      .filter(call => call.name === name)
      .map(({body}) => JSON.parse(body));
  return {
    answer,
    events: (await phone.services.activity.history()).filter(
      event => !before.includes(event),
    ),
    notices: phone.shown
      .slice(shown)
      .filter(({target}) => target.screen === 'event'),
    lookups: calls('lookup'),
    alerts: calls('postAlert').map(({kind}) => kind),
  };
}

export async function syncWatchList(server: TestServer, phone: TestPhone) {
  await buildWatchList(server.context);
  await phone.services.reputation.sync();
  await phone.settled();
}

export function reportWidely(server: TestServer, subject: Subject) {
  return addReports(server.context, {subject, scam: 9, safe: 0});
}

export async function checkByHand(phone: TestPhone, typed: string) {
  const checked = await phone.services.protection.check(typed);
  if ('problem' in checked) {
    throw new Error(checked.problem);
  }
  return checked.value;
}
