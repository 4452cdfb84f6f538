import fc from 'fast-check';
import {URL as WebUrl} from 'whatwg-url-minimum';
import {parseAddress} from '../webAddress';

const madeOf = (pieces: string) =>
  fc
    .array(fc.constantFrom(...pieces.split(' ')), {maxLength: 6})
    .map(all => all.join(''));

test('an address reads as the parser reads it, whether or not it is asked', () => {
  const addresses = fc.tuple(
    fc.constantFrom('http://', 'https://'),
    madeOf('a a b. b. -c 0. 0x1. xn-- A _ .'),
    fc.constantFrom('x.com', 'x.com', 'x.com.', 'x.1', 'x.com:443'),
    madeOf('/ / a A 1 _ ~ - . .. %2e %2F % ? = & + : # @'),
  );
  fc.assert(
    fc.property(addresses, ([scheme, name, ending, tail]) => {
      const address = `${scheme}${name}${ending}/${tail}`;
      const url = WebUrl.parse(address);
      expect(parseAddress(address)).toEqual(
        url && {
          href: url.href,
          hostname: url.hostname,
          path: url.pathname,
          afterPath: url.search + url.hash,
          hasLogin: false,
        },
      );
    }),
    {seed: 1, numRuns: 5000},
  );
});
