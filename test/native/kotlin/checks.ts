import assert from 'node:assert/strict';
import {subjectsOf, textItem} from '../../../src/domain/items';
import type {Check} from '../harness';
import {cryptographyChecks} from './cryptography';
import {dnsChecks} from './dns';
import {callKotlin, compiledJar, CORE_SOURCES, runSuite} from './jvm';

const suite = (id: string, name: string): Check => ({
  name,
  run: () => runSuite(id),
});

export const kotlinChecks: Check[] = [
  {
    name: 'the core compiles on the JVM, with no Android classes and no warnings',
    run() {
      compiledJar();
      return `${CORE_SOURCES.length} files`;
    },
  },
  suite(
    'queue',
    'the event queue gives each event one outcome by its deadline',
  ),
  suite('calls', 'the call table and the call deadline'),
  suite('texts', 'a message is checked once, however often it is posted'),
  {
    name: 'fc-34: a link split across the parts of a text is found, in one event',
    run() {
      const [event] = callKotlin([
        [
          'joinParts',
          '+12025550126',
          'Please confirm at https://exam',
          'ple.net/fee before noon',
        ],
      ]);
      const [from, ...parts] = event!.split('\n');
      assert.equal(from, '+12025550126');
      assert.deepEqual(subjectsOf(textItem(parts.join(''), null, ['US'])), [
        {kind: 'domain', value: 'example.net'},
      ]);
    },
  },
  suite(
    'filter',
    'the DNS filter remembers answers and lets queries through when unsure',
  ),
  ...dnsChecks,
  suite('fuzz', 'the DNS filter survives 100,000 seeded malformed packets'),
  ...cryptographyChecks,
];
