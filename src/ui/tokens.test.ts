import { schemes } from './tokens';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const TEXT_ON = {
  ground: ['ink', 'muted', 'accent', 'good', 'danger'],
  surface: ['ink', 'muted', 'accent', 'good', 'danger'],
  tint: ['ink', 'muted', 'onTint'],
  control: ['onControl', 'onControlMuted', 'onControlAccent', 'onControlPosition'],
  accent: ['onAccent'],
  danger: ['onDanger'],
};

describe.each(Object.entries(schemes))('the %s scheme', (_name, colours) => {
  const pairs = Object.entries(TEXT_ON).flatMap(([back, inks]) => inks.map((ink) => [ink, back]));
  test.each(pairs)('%s on %s has a contrast of 4.5', (ink, back) => {
    const [low, high] = [luminance(colours[ink]), luminance(colours[back])].sort((a, b) => a - b);
    expect((high + 0.05) / (low + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});
