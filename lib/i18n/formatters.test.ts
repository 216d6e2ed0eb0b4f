import { formatByteCount, formatRecentDate } from './formatters';

it.each([
  [0, '0 B'],
  [840_000, '840 KB'],
  [999_600, '1.0 MB'],
  [1_234_567, '1.2 MB'],
  [250_000_000, '250 MB'],
  [2_500_000_000_000, '2500 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});

describe('formatRecentDate', () => {
  const now = new Date(2027, 2, 1, 0, 5);

  it('names the current day', () => {
    expect(formatRecentDate(new Date(2027, 2, 1), now)).toBe('Today');
  });

  it('names the previous calendar day, across a month boundary', () => {
    expect(formatRecentDate(new Date(2027, 1, 28, 23, 55), now)).toBe('Yesterday');
  });

  it('omits the current year', () => {
    expect(formatRecentDate(new Date(2027, 0, 15), now)).not.toContain('2027');
  });

  it('includes any other year', () => {
    expect(formatRecentDate(new Date(2026, 0, 15), now)).toContain('2026');
  });
});
