import {darkTheme, lightTheme} from '../../src/styles/theme';

const MIN_CONTRAST_RATIO = 4.5;
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'surfaceMuted', 'highlight'],
  textSecondary: [
    'background',
    'surface',
    'surfaceMuted',
    'divider',
    'primaryTint',
  ],
  primary: ['background', 'surface', 'primaryTint'],
  success: ['surface', 'successTint'],
  warning: ['surface', 'warningTint'],
  error: ['background', 'surface', 'errorTint'],
  accent: ['toast'],
  onAccent: ['accent'],
  onPrimary: ['primary', 'error'],
  onSecondary: ['secondary'],
  onHeaderMuted: ['headerStart', 'headerEnd', 'toast'],
};

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const value = parseInt(hexByte, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const values = hexColors.map(hexColor => getLuminance(hexColor) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text has AA contrast in the %s theme', (_name, {colors}) => {
  const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
    ([text, backgrounds]) =>
      backgrounds
        .filter(
          background =>
            getContrastRatio(colors[text], colors[background]) <
            MIN_CONTRAST_RATIO,
        )
        .map(background => `${text} on ${background}`),
  );

  expect(failingPairs).toEqual([]);
});
