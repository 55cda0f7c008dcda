import {darkTheme, lightTheme} from './themes';

const WCAG_AA_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceRaised'];
const FILL_TONES = Object.keys(darkTheme.fills);

function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map(byte => parseInt(byte, 16) / 255);
}

function blendColors(foreground, background) {
  const alpha = foreground[3];
  return background.map((channel, index) => foreground[index] * alpha + channel * (1 - alpha));
}

function getLuminance(color) {
  const [red, green, blue] = color.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('the %s theme', (_name, {colors, tones, fills}) => {
  describe.each(SURFACES)('on %s', surface => {
    it.each(['default', ...FILL_TONES])('has readable %s text', tone => {
      const contrast = getContrast(parseColor(tones[tone]), parseColor(colors[surface]));

      expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
    });
  });

  describe.each(['background', 'surface'])('on %s', surface => {
    it.each(FILL_TONES)('has a readable %s badge', tone => {
      const fill = blendColors(parseColor(fills[tone]), parseColor(colors[surface]));

      expect(getContrast(parseColor(tones[tone]), fill)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
    });
  });

  it('has a readable primary button', () => {
    const contrast = getContrast(parseColor(colors.onPrimary), parseColor(colors.primary));

    expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });
});
