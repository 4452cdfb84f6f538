import assert from 'node:assert/strict';
import fc from 'fast-check';
import {webCryptography as web} from '../../../dev/standIns/webCryptography';
import type {Check} from '../harness';
import {callKotlin} from './jvm';

const TEXTS = [
  '',
  'Llamé a papá 📞',
  'x'.repeat(100_000),
  ...fc.sample(fc.string({unit: 'grapheme'}), {seed: 5, numRuns: 97}),
];
const CONTEXT = 'familia/año/1';

function flipLastBit(base64: string): string {
  const bytes = Buffer.from(base64, 'base64');
  bytes[bytes.length - 1]! ^= 1;
  return bytes.toString('base64');
}

export const cryptographyChecks: Check[] = [
  {
    name: 'Kotlin and WebCrypto give the same SHA-256',
    async run() {
      assert.deepEqual(
        callKotlin(TEXTS.map(text => ['sha256', text])),
        await Promise.all(TEXTS.map(text => web.sha256(text))),
      );
      return `${TEXTS.length} texts`;
    },
  },
  {
    name: "Kotlin and WebCrypto derive the same key from each other's key pairs",
    async run() {
      const theirs = await web.newKeyPair();
      const [publicKey = '', privateKey = ''] = callKotlin([
        ['makeKeyPair'],
      ])[0]!.split('\n');
      const expected = await web.deriveKey(
        theirs.privateKey,
        publicKey,
        'salé',
        CONTEXT,
      );
      assert.equal(
        await web.deriveKey(privateKey, theirs.publicKey, 'salé', CONTEXT),
        expected,
      );
      assert.deepEqual(
        callKotlin([
          ['deriveKey', privateKey, theirs.publicKey, 'salé', CONTEXT],
          ['deriveKey', theirs.privateKey, publicKey, 'salé', CONTEXT],
        ]),
        [expected, expected],
      );
    },
  },
  {
    name: 'WebCrypto opens what Kotlin seals, and no nonce repeats',
    async run() {
      const key = callKotlin([['makeKey']])[0]!;
      const sealed = callKotlin(
        TEXTS.map(text => ['seal', key, text, CONTEXT]),
      );
      assert.deepEqual(
        await Promise.all(sealed.map(data => web.open(key, data!, CONTEXT))),
        TEXTS,
      );
      assert.equal(
        new Set(sealed.map(data => data!.slice(0, 16))).size,
        TEXTS.length,
      );
      return `${TEXTS.length} texts`;
    },
  },
  {
    name: 'Kotlin opens what WebCrypto seals',
    async run() {
      const key = await web.newKey();
      const sealed = await Promise.all(
        TEXTS.map(text => web.seal(key, text, CONTEXT)),
      );
      assert.deepEqual(
        callKotlin(sealed.map(data => ['unseal', key, data, CONTEXT])),
        TEXTS,
      );
      return `${TEXTS.length} texts`;
    },
  },
  {
    name: 'Kotlin refuses a wrong key or context, altered or short data, a short key and a point off the curve',
    async run() {
      const key = await web.newKey();
      const pair = await web.newKeyPair();
      const sealed = await web.seal(key, 'Called Dad', CONTEXT);
      const [opened, ...refused] = callKotlin([
        ['unseal', key, sealed, CONTEXT],
        ['unseal', await web.newKey(), sealed, CONTEXT],
        ['unseal', key, sealed, 'another document'],
        ['unseal', key, flipLastBit(sealed), CONTEXT],
        ['unseal', key, sealed.slice(0, 16), CONTEXT],
        ['seal', Buffer.alloc(16).toString('base64'), 'text', CONTEXT],
        [
          'deriveKey',
          pair.privateKey,
          flipLastBit(pair.publicKey),
          'salt',
          CONTEXT,
        ],
      ]);
      assert.equal(opened, 'Called Dad');
      assert.deepEqual(refused, Array(6).fill(null));
    },
  },
];
