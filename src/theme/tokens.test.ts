import { accountColors, actionTints, getAccountColor, themes, type ColorName } from './tokens';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['textTertiary', 'background'],
  ['textTertiary', 'surface'],
  ['textTertiary', 'surfaceRaised'],
  ['textTertiary', 'primaryTint'],
  ['textPrimary', 'highlight'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['primaryText', 'primaryTint'],
  ['warningText', 'warningTint'],
  ['dangerText', 'dangerTint'],
  ['successText', 'successTint'],
];

describe.each(Object.values(themes))('the $scheme theme', ({ colors, tints }) => {
  it.each(TEXT_PAIRS)('keeps %s legible on %s', (ink, fill) => {
    expect(getContrast(colors[ink], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries({ ...tints, ...actionTints }))(
    'keeps the %s tint legible',
    (_name, tint) => {
      expect(getContrast(tint.ink, tint.fill)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

it('reuses the account colours after the eighth account', () => {
  expect(getAccountColor({ colorIndex: 8 })).toBe(accountColors[0].value);
});
