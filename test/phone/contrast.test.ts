import { palettes } from '@hansojeol/design/tokens';
import { expect, test } from 'vitest';

const GROUNDS = ['page', 'surface', 'quiet', 'action-tint', 'reward-tint'];

const TEXT_ON = {
  ink: GROUNDS,
  muted: GROUNDS,
  faint: GROUNDS,
  action: GROUNDS,
  danger: ['page', 'surface', 'danger-tint'],
  'action-label': ['action', 'action-pressed', 'danger'],
  'header-label': ['header'],
  'reward-label': ['reward'],
  'reward-ink': ['page', 'reward-tint'],
};

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map(byte => parseInt(byte, 16) / 255)
    .map(level => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(palettes))('all %s text has a contrast of 4.5', (_, palette) => {
  const failing = Object.entries(TEXT_ON).flatMap(([text, grounds]) =>
    grounds
      .filter(ground => contrast(palette[text], palette[ground]) < 4.5)
      .map(ground => `${text} on ${ground}`),
  );
  expect(failing).toEqual([]);
});
