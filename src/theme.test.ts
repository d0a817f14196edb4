import { COLOR_SCHEMES, TONES } from './theme';

const BACKGROUNDS = ['background', 'surface', 'surfaceRaised'];
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'accent',
  'onPrimaryContainer',
  'success',
  'warning',
  'error',
  'info',
];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(foreground => BACKGROUNDS.map(background => [foreground, background])),
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['onBrand', 'primary'],
  ['onBrand', 'brandStart'],
  ['onBrandSecondary', 'brandStart'],
];

// WCAG 2 relative luminance and contrast ratio.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLOR_SCHEMES))('the %s scheme', (_name, colors) => {
  it('gives all text a contrast of 4.5', () => {
    expect(
      TEXT_PAIRS.filter(
        ([foreground, background]) => getContrast(colors[foreground], colors[background]) < 4.5,
      ),
    ).toEqual([]);
  });

  it("gives an input's border a contrast of 3", () => {
    expect(getContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
