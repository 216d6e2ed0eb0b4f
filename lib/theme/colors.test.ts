import { COLORS, getTint } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['primary', 'success', 'warning', 'error', 'listening'];

const parseChannels = (color) => color.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);

function blendChannels(translucentColor, background) {
  const [red, green, blue, alpha] = parseChannels(translucentColor);
  const backgroundChannels = parseChannels(background);
  return [red, green, blue].map((value, index) => value * alpha + backgroundChannels[index] * (1 - alpha));
}

/** WCAG 2 relative luminance. */
function computeLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, backgroundChannels) {
  const luminances = [parseChannels(textColor), backgroundChannels].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s scheme', (_scheme, colors) => {
  const pairs = [
    ...['text', 'textSecondary', ...TONES].flatMap((text) =>
      ['screen', 'card', 'overlay'].map((surface) => [text, surface]),
    ),
    ...['primaryFill', 'errorFill', 'listeningFill'].map((fill) => ['onFill', fill]),
    ['primary', 'primarySoft'],
    ['text', 'highlight'],
  ];

  it.each(pairs)('keeps %s readable on %s', (text, surface) => {
    expect(computeContrast(colors[text], parseChannels(colors[surface]))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(TONES)('keeps %s readable on a tag inside a card', (tone) => {
    const tagChannels = blendChannels(getTint(tone, 0.13), colors.card);

    expect(computeContrast(colors[tone], tagChannels)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
