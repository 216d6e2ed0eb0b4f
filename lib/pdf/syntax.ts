/** Formats `value` with at most three decimals. PDF has no exponent notation, which `String` uses below 1e-6. */
export function formatNumber(value: number): string {
  return String(Math.round(value * 1000) / 1000);
}

export function formatUint16Hex(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/** Returns the hexadecimal digits of `text` in UTF-16BE. */
export function formatUtf16Hex(text: string): string {
  return Array.from({ length: text.length }, (_, index) => formatUint16Hex(text.charCodeAt(index))).join('');
}

/** Formats a text string in hexadecimal, so no character of `text` can be read as syntax. */
export function formatTextString(text: string): string {
  return `<feff${formatUtf16Hex(text)}>`;
}

export function formatDate(date: Date): string {
  return `(D:${date.toISOString().slice(0, 19).replace(/\D/g, '')}Z)`;
}

export function formatReference(objectNumber: number): string {
  return `${objectNumber} 0 R`;
}

/** Escapes the bytes that end a literal string, and the carriage return, which readers turn into a line feed. */
export function escapeLiteralString(bytes: string): string {
  return bytes.replace(/[()\\]/g, '\\$&').replace(/\r/g, '\\r');
}
