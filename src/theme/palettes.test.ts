import { darkPalette, fixedColors, gradients, lightPalette, signInPalette } from './palettes';

const parseChannels = color =>
  color
    .slice(1)
    .match(/../g)
    .map(pair => parseInt(pair, 16) / 255);

/** Composites `layers`, bottom first, and returns the WCAG relative luminance. */
function getLuminance(layers) {
  const channels = layers
    .map(parseChannels)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast([foreground, ...backgroundLayers]) {
  const luminances = [getLuminance([foreground]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(palette, surfaces) {
  return surfaces.flatMap(surface => [
    [palette.text, surface, palette.raised],
    [palette.mutedText, surface],
    [palette.mutedText, surface, palette.raised],
    [palette.onPrimary, palette.primary],
  ]);
}

function listTonePairs(palette) {
  return [palette.background, palette.card].flatMap(surface =>
    Object.values(palette.tones).map(({ foreground, tint }) => [foreground, surface, tint]),
  );
}

const { booking, card, frozen, alert } = gradients;
const FILLS = [fixedColors.selected, fixedColors.danger, ...booking, ...card, ...frozen, ...alert];

test.each([
  ['dark text', listPairs(darkPalette, [darkPalette.background, darkPalette.card])],
  ['light text', listPairs(lightPalette, [lightPalette.background, lightPalette.card])],
  ['sign-in text', listPairs(signInPalette, gradients.signIn)],
  ['dark tones', listTonePairs(darkPalette)],
  ['light tones', listTonePairs(lightPalette)],
  ['white on fills and gradients', FILLS.map(fill => [fixedColors.white, fill])],
])('%s reaches a contrast of 4.5:1', (_, pairs) => {
  expect(pairs.filter(pair => getContrast(pair) < 4.5)).toEqual([]);
});
