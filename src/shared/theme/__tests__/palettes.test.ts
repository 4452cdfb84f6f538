import {dark, light} from '../palettes';

const TONES = ['accent', 'good', 'warning', 'danger', 'neutral'] as const;
const GROUNDS = [
  'page',
  'card',
  'inset',
  ...TONES.map(tone => `${tone}Tint` as const),
] as const;

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(start => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const levels = [one, other].map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(Object.entries({light, dark}))(
  'the %s palette',
  (_name, colors) => {
    it('keeps every text colour at 4.5 on every ground', () => {
      const tooFaint = (
        ['heading', 'body', 'secondary', ...TONES] as const
      ).flatMap(ink =>
        GROUNDS.filter(
          ground => contrast(colors[ink], colors[ground]) < 4.5,
        ).map(ground => `${ink} on ${ground}`),
      );
      expect(tooFaint).toEqual([]);
    });

    it.each(TONES)('keeps a filled %s button readable', tone => {
      expect(contrast(colors.onAccent, colors[tone])).toBeGreaterThanOrEqual(
        4.5,
      );
    });

    it.each(['page', 'card'] as const)(
      'keeps the edge of a field visible on the %s',
      ground => {
        expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(
          3,
        );
      },
    );
  },
);
