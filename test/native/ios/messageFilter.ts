import {createModelScorer} from '@kithbell/model';
import assert from 'node:assert/strict';
import {createContext, runInContext} from 'node:vm';
import {BANK_NUMBER, SAMPLE_TEXTS, SCAM_DOMAIN, SCAM_NUMBER, SUSPICIOUS_NUMBER, UNKNOWN_NUMBER} from '../../../dev/samples/records';
import {bundleExtension, EXTENSION_NAMES} from '../../../extensions/bundle';
import type {Filtered} from '../../../extensions/messageFilter/filterMessage';
import {checkWithSnapshot} from '../../../src/domain/checkSnapshot';
import {captures, filesUnder, once, read, type Check} from '../harness';
import {PARENT_NUMBER, sha256, SHARDS, SNAPSHOT} from './samples';

const SENDERS = ['', '911', 'PrizeDesk', '(202) 555-0112', SUSPICIOUS_NUMBER, BANK_NUMBER, UNKNOWN_NUMBER, PARENT_NUMBER];
const TEXTS = [
  ...Object.values(SAMPLE_TEXTS),
  '',
  `Llámenos al ${SCAM_NUMBER} 📞`,
  `Mamá, envía el código y 20 € a ${SCAM_DOMAIN.replace('.', '。')}`,
  'Mira https://bücher.example/año?q=café#niño y http://%65xample.org/%E2%82%AC',
  `https://harborbank.example@${SCAM_DOMAIN}/ or http://[2001:db8::1]/`,
  `https://example.org/?url=https%3A%2F%2F${SCAM_DOMAIN}`,
];

const shardsRead: number[] = [];

/** Loads the bundle as ScriptedFilter.swift does, by the names that it uses. */
const bareFilter = once(() => {
  const swift = read('ios/KithbellMessages/ScriptedFilter.swift');
  const nameAfter = (text: string) => captures(swift, new RegExp(`${text}"(\\w+)"`, 'g'))[0]!;
  const context = createContext({
    [nameAfter('sha256, forKeyedSubscript: ')]: sha256,
    [nameAfter('readShard, forKeyedSubscript: ')](index: number) {
      shardsRead.push(index);
      return SHARDS[index];
    },
  });
  runInContext('delete globalThis.console', context);
  for (const name of ['console', 'process', 'require', 'window', 'URL', 'TextEncoder', 'setTimeout', 'crypto', 'fetch']) {
    assert.equal(runInContext(`typeof ${name}`, context), 'undefined');
  }
  runInContext(read(`${bundleExtension('messageFilter')}/${nameAfter('forResource: ')}.js`), context);
  return context[nameAfter('context.objectForKeyedSubscript\\(')];
});

function filter(from: string, text: string, changes = {}): Filtered {
  return structuredClone(bareFilter()(from, text, JSON.stringify({...SNAPSHOT, ...changes})));
}

export const messageFilterChecks: Check[] = [
  {
    name: "the extensions' scripts mean the same in any encoding",
    run() {
      const scripts = EXTENSION_NAMES.flatMap(name => filesUnder(bundleExtension(name), '.js'));
      assert.equal(scripts.length, 4);
      assert.deepEqual(scripts.filter(path => /\P{ASCII}/u.test(read(path))), []);
    },
  },
  {
    name: "the Message Filter's bundle gives the app's verdicts in a bare JavaScript context",
    run() {
      const tools = {sha256, readShard: (index: number) => SHARDS[index]!, scorer: createModelScorer()};
      const verdicts = new Set<string>();
      for (const from of SENDERS) {
        for (const text of TEXTS) {
          const {result, action} = checkWithSnapshot({kind: 'text', from, text}, SNAPSHOT, tools)!;
          assert.deepEqual(filter(from, text), {result, junk: action === 'blocked'});
          verdicts.add(result.verdict);
        }
      }
      assert.equal(verdicts.size, 4);
      return `${SENDERS.length * TEXTS.length} texts`;
    },
  },
  {
    name: 'it sends scams to Junk, and in Kid mode every stranger',
    run() {
      const {friendly, genuineCode, scamLink, scamWording} = SAMPLE_TEXTS;
      for (const [from, text, mode, junk] of [
        [UNKNOWN_NUMBER, scamLink, 'full', true],
        [UNKNOWN_NUMBER, scamWording, 'essentials', true],
        [SCAM_NUMBER, friendly, 'full', true],
        ['PrizeDesk', friendly, 'full', true],
        [UNKNOWN_NUMBER, friendly, 'full', false],
        [BANK_NUMBER, genuineCode, 'full', false],
        [UNKNOWN_NUMBER, friendly, 'kid', true],
        [PARENT_NUMBER, friendly, 'kid', false],
        ['911', friendly, 'kid', false],
      ] as const) {
        assert.equal(filter(from, text, {mode}).junk, junk, `${mode}, ${from}: ${text}`);
      }
    },
  },
  {
    name: 'it reads only the shard that it needs, and refuses a snapshot of another version',
    run() {
      shardsRead.length = 0;
      filter(UNKNOWN_NUMBER, SAMPLE_TEXTS.friendly);
      assert.deepEqual(shardsRead, [parseInt(sha256(UNKNOWN_NUMBER).charAt(0), 16)]);
      assert.throws(() => filter(SCAM_NUMBER, '', {version: 0}), /another version/);
    },
  },
];
