import appConfig from '@/app.config';

import { AVATAR_COLORS, THEMES, TONES, type ColorName } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_AND_FILL_PAIRS: [ColorName, ColorName][] = [
  ...Object.values(TONES).flatMap(({ content, container }): [ColorName, ColorName][] => [
    [content, 'surface'],
    [content, container],
    ['text', container],
    ['textSecondary', container],
  ]),
  ['text', 'surfaceRaised'],
  ['textSecondaryOnBackground', 'background'],
  ['textSecondaryOnBackground', 'entryBackground'],
  ['linkOnBackground', 'background'],
  ['linkOnBackground', 'entryBackground'],
  ['primary', 'warningContainer'],
  ['primary', 'errorContainer'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'success'],
  ['onPrimary', 'error'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['onAccent', 'shortcutGreen'],
  ['onAccent', 'shortcutOrange'],
  ['onAccent', 'shortcutBlue'],
  ['onAccent', 'badge'],
  ['drawerText', 'drawerActive'],
  ['drawerTextSecondary', 'drawer'],
  ['drawerDanger', 'drawer'],
];

describe.each(Object.values(THEMES))('the $colorScheme theme', ({ colors, bannerGradients }) => {
  it('has a contrast of at least 4.5 for each text colour on its fills', () => {
    const failingPairs = TEXT_AND_FILL_PAIRS.filter(
      ([text, fill]) => getContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  it('has a contrast of at least 4.5 on banners and avatars', () => {
    const fills = [...Object.values(bannerGradients).flat(), ...AVATAR_COLORS];

    expect(fills.filter((fill) => getContrast(colors.onAccent, fill) < MIN_TEXT_CONTRAST)).toEqual(
      [],
    );
  });
});

it("uses only the theme's page and brand colours in the app config", () => {
  expect(new Set(JSON.stringify(appConfig).match(/#[0-9A-F]{6}/g))).toEqual(
    new Set([
      THEMES.light.colors.background,
      THEMES.dark.colors.background,
      THEMES.light.colors.brandGreen,
    ]),
  );
});
