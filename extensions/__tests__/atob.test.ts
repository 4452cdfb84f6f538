import fc from 'fast-check';
import {decodeBase64} from '../messageFilter/atob';

test('it decodes whatever Node encodes', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 100}), bytes => {
      const buffer = Buffer.from(bytes);
      expect(decodeBase64(buffer.toString('base64'))).toBe(
        buffer.toString('latin1'),
      );
    }),
    {seed: 7},
  );
});
