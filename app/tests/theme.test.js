import { THEMES } from '../theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const value = parseInt(hex.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(THEMES))('%s text keeps a contrast of 4.5', (name, theme) => {
  const { colors, tones, gradients } = theme;
  const toneList = Object.values(tones);
  const inks = [colors.text, colors.muted, colors.primary, ...toneList.map(({ text }) => text)];
  const pairs = [
    ...inks.flatMap((ink) => [colors.page, colors.card].map((ground) => [ink, ground])),
    ...toneList.map(({ text, soft }) => [text, soft]),
    ...toneList.map(({ onFill, fill }) => [onFill, fill]),
    ...gradients.header.slice(0, 2).map((ground) => [colors.onHeader, ground]),
    [colors.onPrimary, colors.primary],
    [colors.onSelected, colors.selected],
    [colors.onInverse, colors.inverse],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
