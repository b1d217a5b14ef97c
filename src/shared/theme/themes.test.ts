import { accents } from './accents';
import type { ColorName } from './colors';
import { themes } from './themes';

type Pair = [text: ColorName, background: ColorName];

const SURFACES = ['background', 'surface', 'surfaceMuted'] as const;

const PAIRS: Pair[] = [
  ...SURFACES.map((surface): Pair => ['text', surface]),
  ...Object.values(accents).flatMap((accent): Pair[] => [
    [accent.onSolid, accent.solid],
    [accent.text, accent.tint],
    ...SURFACES.map((surface): Pair => [accent.text, surface]),
  ]),
  ['onHeader', 'headerStart'],
  ['onHeader', 'headerEnd'],
  ['onHeader', 'cameraBackdrop'],
  ['onHeaderButton', 'headerButton'],
  ['onHeaderButtonDanger', 'headerButton'],
];

function parseHexColor(color: string) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

/** Returns the channels of `overlay`, a hex or rgba() colour, drawn over `background`. */
function blendColors(overlay: string, background: string) {
  const [red, green, blue, alpha = 1] = overlay.startsWith('#')
    ? parseHexColor(overlay)
    : overlay.match(/[\d.]+/g)!.map(Number);
  return parseHexColor(background).map(
    (channel, index) => [red, green, blue][index] * alpha + channel * (1 - alpha),
  );
}

/** WCAG 2 relative luminance. */
function getLuminance(channels: number[]) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: number[], second: number[]) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['highContrast', 7],
] as const)('%s theme', (themeName, minimumRatio) => {
  const { colors } = themes[themeName];

  it(`gives every text and background pair ${minimumRatio}:1`, () => {
    const failingPairs = PAIRS.filter(
      ([text, background]) =>
        getContrastRatio(parseHexColor(colors[text]), parseHexColor(colors[background])) <
        minimumRatio,
    );

    expect(failingPairs).toEqual([]);
  });

  it.each(['background', 'surface'] as const)('gives a field border 3:1 on the %s', (surface) => {
    expect(
      getContrastRatio(parseHexColor(colors.fieldBorder), parseHexColor(colors[surface])),
    ).toBeGreaterThanOrEqual(3);
  });

  it.each(['headerStart', 'headerEnd'] as const)(
    `gives a translucent control over %s ${minimumRatio}:1`,
    (background) => {
      const controlColor = blendColors(colors.headerControl, colors[background]);

      expect(getContrastRatio(parseHexColor(colors.onHeader), controlColor)).toBeGreaterThanOrEqual(
        minimumRatio,
      );
    },
  );
});
