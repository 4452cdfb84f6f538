import {createModelScorer} from '@kithbell/model';
import {createStore} from 'zustand/vanilla';
import {SCAM_DOMAIN, SCAM_LINK} from '../../dev/samples/records';
import {simulateSafariHandler} from '../../dev/standIns/phone/safariHandler';
import {
  NEW_PHONE,
  type SystemState,
} from '../../dev/standIns/phone/systemState';
import {sha256, SHARDS, SNAPSHOT} from '../../test/native/ios/samples';
import {createPageCheck} from '../safari/pageCheck';

function startCheck(scorer = createModelScorer()) {
  const system = createStore<SystemState>(() => ({
    ...NEW_PHONE,
    snapshot: SNAPSHOT,
    shards: {...SHARDS},
  }));
  const handler = simulateSafariHandler(system, Date.now);
  const fetched: string[] = [];
  const check = createPageCheck({
    scorer,
    sha256: async text => sha256(text),
    async send(request) {
      const reply = await handler(request);
      fetched.push(...(reply.text ? [request.type] : []));
      return reply;
    },
  });
  return {system, fetched, check};
}

test.each([
  SCAM_LINK,
  `http://WWW.${SCAM_DOMAIN}.:8080/`,
  `https://harborbank.example@${SCAM_DOMAIN}/`,
  `${SCAM_LINK}?next=https://harborbank.example/`,
])('%s is stopped', async url => {
  const stop = await startCheck().check(url);
  expect(stop?.result.parts.map(({subject}) => subject?.value)).toEqual([
    SCAM_DOMAIN,
  ]);
});

test('searching for a scam link is not visiting it', async () => {
  expect(
    await startCheck().check(
      `https://www.google.com/search?q=${encodeURIComponent(SCAM_LINK)}`,
    ),
  ).toBeNull();
});

test.each([
  ['192.168.1.1', false],
  ['10.0.0.1:8443', false],
  ['172.31.0.9', false],
  ['127.0.0.1', false],
  ['[fd00::1]', false],
  ['router', false],
  ['printer.local', false],
  ['203.0.113.9', true],
  ['[2001:db8::1]', true],
  ['192.168.1.1.prizes.example', true],
])('on %s, the model may stop a login page: %s', async (host, stopped) => {
  const {check} = startCheck({score: () => 1});
  expect((await check(`http://${host}/login.php`)) !== null).toBe(stopped);
});

test('what the app published is fetched once for each change', async () => {
  const {system, fetched, check} = startCheck();
  await check(SCAM_LINK);
  await check(SCAM_LINK);
  expect(fetched).toEqual(['snapshot', 'shard']);

  system.setState({snapshot: {...SNAPSHOT}, shards: {}});
  expect(await check(SCAM_LINK)).toBeNull();
});
