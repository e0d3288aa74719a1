import { darkTheme, lightTheme } from '../../theme/themes';

const TONES = ['neutral', 'primary', 'success', 'warning', 'error'];
const TEXT_PAIRS = [
  ['text', 'background'],
  ['text', 'surface'],
  ...TONES.flatMap((tone) => [
    [tone, 'background'],
    [tone, 'surface'],
    [tone, `${tone}Container`],
    ['onTone', tone],
  ]),
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors }) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives inputBorder on surface a contrast of at least 3', () => {
    expect(getContrastRatio(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
