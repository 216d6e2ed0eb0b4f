import { i18n } from '.';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];
const BYTES_PER_UNIT = 1000;

// Creating a formatter is slow in Hermes, so lists share these.
const DAY_FORMAT = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

/** Returns the date in the device's format, such as "10 Jan 2027". */
export function formatDate(date: Date): string {
  return DATE_FORMAT.format(date);
}

/** Returns "Today", "Yesterday", a day of the current year, or a full date. */
export function formatRecentDate(date: Date, now: Date = new Date()): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return i18n.t('common.today');
  if (date.toDateString() === yesterday.toDateString()) return i18n.t('common.yesterday');
  return date.getFullYear() === now.getFullYear() ? DAY_FORMAT.format(date) : formatDate(date);
}

/** Uses decimal units, as both phone systems do: "840 KB", "1.2 MB". */
export function formatByteCount(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= BYTES_PER_UNIT && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_UNIT;
    unitIndex += 1;
  }
  const fractionDigitCount = unitIndex >= BYTE_UNITS.indexOf('MB') && value < 100 ? 1 : 0;
  return `${value.toFixed(fractionDigitCount)} ${BYTE_UNITS[unitIndex]}`;
}
