import { formatArea } from './area';
import { formatAccuracy, formatDistance, formatHeight } from './distance';
import { formatClock, formatDuration } from './duration';
import { formatCount, formatNumber, readNumber, requireNumber } from './number';
import { formatSpeed } from './speed';

test.each([
  [formatDistance, 0, ['0 m', '0 ft', '0 m']],
  [formatDistance, 12.34, ['12.3 m', '40.5 ft', '12.3 m']],
  [formatDistance, 999.6, ['1.00 km', '3,280 ft', '1,000 m']],
  [formatDistance, 1852, ['1.85 km', '1.15 mi', '1.00 NM']],
  [formatDistance, 2_890_000, ['2,890 km', '1,796 mi', '1,560 NM']],
  [formatHeight, -86, ['-86 m', '-282 ft', '-86 m']],
  [formatArea, 1, ['1.0 m²', '10.8 ft²', '1.0 m²']],
  [formatArea, 9999.9, ['1.00 ha', '2.47 ac', '1.00 ha']],
  [formatArea, 2_589_988.11, ['259 ha', '640 ac', '259 ha']],
  [formatArea, 2.5e9, ['2,500 km²', '965 mi²', '729 NM²']],
  [formatSpeed, 5 / 3.6, ['5 km/h', '3.1 mph', '2.7 kn']],
])('%p writes %d in each system', (format, amount, expected) => {
  const systems = ['metric', 'imperial', 'nautical'] as const;
  expect(systems.map((units) => format(amount, units))).toEqual(expected);
});

test('rounding carries into the next unit of time', () => {
  expect([12, 59.6, 288, 599, 3590, 7500, 468_000].map(formatDuration)).toEqual([
    '12 s',
    '1.0 min',
    '4.8 min',
    '10 min',
    '1 h 0 min',
    '2 h 5 min',
    '130 h',
  ]);
  expect([0, 1122.9, 3723].map(formatClock)).toEqual(['0:00', '18:42', '1:02:03']);
});

test('accuracy is never shown as perfect', () => {
  expect([0, 0.024, 2.46, 3, 48.2].map(formatAccuracy).join(' ')).toBe(
    '±0.01 m ±0.02 m ±2.5 m ±3 m ±48 m',
  );
});

test('counts are grouped, and zero has no sign', () => {
  expect([formatCount(1, 'point'), formatCount(1118, 'point')]).toEqual([
    '1 point',
    '1,118 points',
  ]);
  expect([formatNumber(-0.2), formatNumber(-1234.56789, 4)]).toEqual(['0', '-1,234.5679']);
});

test.each([
  [' 12.5 ', 12.5],
  ['12,5', 12.5],
  ['0,125', 0.125],
  ['1.234', 1.234],
  ['1234,567', 1234.567],
  [',5', 0.5],
  ['−3', -3],
  ['1 200', 1200],
  ['1’200.5', 1200.5],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,234,567', 1_234_567],
  ['2.5E3', 2500],
  ...['', '-', '12 m', '1.2.3', '1 2', '0x10', '1e999', '1,234'].map((text) => [text, null]),
])('"%s" reads as %p', (text, value) => expect(readNumber(text)).toBe(value));

test('a number that reads two ways is refused with both', () => {
  expect(() => requireNumber('1,234')).toThrow('could be 1234 or 1.234');
  expect(requireNumber('1,2340')).toBe(1.234);
});
