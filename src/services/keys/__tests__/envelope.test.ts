import fc from 'fast-check';
import {paddedJson} from '../envelope';

const bytesOf = (text: string) => new TextEncoder().encode(text).length;

test('pads any text to a power of two in bytes, and loses nothing', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary', maxLength: 600, size: 'max'}),
      text => {
        const padded = paddedJson({text});
        expect([256, 512, 1024, 2048, 4096]).toContain(bytesOf(padded));
        expect(JSON.parse(padded)).toEqual({text});
      },
    ),
    {seed: 7},
  );
});

test.each([
  ['', 256],
  ['a'.repeat(254), 256],
  ['a'.repeat(255), 512],
  ['ñ'.repeat(127), 256],
  ['ñ'.repeat(128), 512],
  ['100% half of an emoji \ud83d', 256],
])('chooses the smallest bucket that fits (%#)', (text, bytes) => {
  expect(bytesOf(paddedJson(text))).toBe(bytes);
});
