import { type ColorName, DARK_COLORS, LIGHT_COLORS, TONES } from '@/constants/theme';

type ColorPair = [foreground: ColorName, background: ColorName];

const BACKGROUNDS: ColorName[] = ['page', 'surface', 'sunken'];
const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'textTertiary'];

function createPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...createPairs([...TEXT_COLORS, ...TONES], BACKGROUNDS),
  ...createPairs(['onFill'], ['brandFill', 'errorFill']),
  ...TONES.flatMap((tone) => createPairs([tone, ...TEXT_COLORS], [`${tone}Tint`])),
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s colors', (_, colors) => {
  function findPairsBelow(minimumRatio: number, pairs: ColorPair[]) {
    return pairs.filter((pair) => {
      const luminances = pair.map((name) => getLuminance(colors[name]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
    });
  }

  it('give text a contrast of 4.5', () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
  });

  it('give input borders a contrast of 3', () => {
    expect(findPairsBelow(3, createPairs(['inputBorder'], BACKGROUNDS))).toEqual([]);
  });
});
