import { getTint, palettes } from './theme';

/** WCAG 2.2 level AA, for text of any size. */
const MIN_CONTRAST = 4.5;
const TEXT_TONES = ['text', 'textSecondary', 'textMuted', 'success', 'warning', 'danger', 'info'];
const SURFACES = ['background', 'surface', 'surfaceRaised', 'control'];

/** The channels of `#RRGGBB` or `#RRGGBBAA`, from 0 to 1. */
const parseColor = (color) => color.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function blendColors(overlay, base) {
  const channels = parseColor(overlay);
  const alpha = channels[3];
  return parseColor(base).map((channel, index) => channels[index] * alpha + channel * (1 - alpha));
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the reference ratio of #767676 on white', () => {
  expect(getContrast(parseColor('#767676'), parseColor('#FFFFFF'))).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  const pairs = [
    ...TEXT_TONES.flatMap((tone) => SURFACES.map((fill) => [tone, fill])),
    ...['text', 'danger', 'success', 'warning', 'info'].map((fill) => ['textInverse', fill]),
  ];

  test.each(pairs)('%s on %s has a contrast of at least 4.5', (tone, fill) => {
    const contrast = getContrast(parseColor(colors[tone]), parseColor(colors[fill]));
    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(TEXT_TONES)('a %s chip on a card has a contrast of at least 4.5', (tone) => {
    const chipFill = blendColors(getTint(colors[tone]), colors.surface);
    expect(getContrast(parseColor(colors[tone]), chipFill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
