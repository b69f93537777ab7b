import { colors, memberColors, tints } from './tokens';
import { TONES } from './ui/basics/Text';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const shades = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...shades) / Math.min(...shades);
}

test('every text colour passes WCAG AA on every ground that it is meant for', () => {
  const { onFill, ...inks } = TONES;
  const pairs = [
    ...Object.values(inks).flatMap((ink) =>
      [colors.card, colors.canvas, colors.inset].map((ground) => [ink, ground]),
    ),
    ...Object.values(tints).map(({ text, fill }) => [text, fill]),
    ...[colors.primary, colors.accent, colors.navy, ...memberColors.map(([own]) => own)].map((fill) => [
      onFill,
      fill,
    ]),
    ...[colors.tabActive, colors.tabInactive].map((ink) => [ink, colors.tabBar]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
