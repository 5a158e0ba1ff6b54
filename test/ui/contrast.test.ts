import { describe, expect, test } from 'vitest';

import { BUTTON_COLORS, PALETTES, TONE_COLORS } from '../../src/ui/theme/palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BOUNDARY_CONTRAST = 3;
const TONES = Object.values(TONE_COLORS);
const SURFACES = ['background', 'panel', ...TONES.map((tone) => tone.background)];
const TEXT_COLORS = ['text', ...TONES.map((tone) => tone.foreground)];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) =>
    SURFACES.map((background) => ({ foreground, background })),
  ),
  ...Object.values(BUTTON_COLORS).filter(({ background }) => background !== null),
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = Array.from(Buffer.from(hexColor.slice(1), 'hex'), (byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrast gives the known ratios of black and of #767676 on white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s palette meets WCAG AA', (_name, colors) => {
  test.each(TEXT_PAIRS)('for $foreground on $background', ({ foreground, background }) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(['background', 'panel', 'highlight'])('for a control outline on %s', (surface) => {
    expect(getContrast(colors.outline, colors[surface])).toBeGreaterThanOrEqual(
      MIN_BOUNDARY_CONTRAST,
    );
  });
});
