const FALLBACK_STEM = 'Book';
/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_STEM_CODE_POINT_COUNT = 60;
/** Characters that a file system refuses or that have a meaning in a `file:` URI. */
const RESERVED_PATTERN = /[/\\:*?"<>|#%^`{}[\]]/g;
/** Control characters, direction overrides, surrogates without a partner, and noncharacters. */
const UNPRINTABLE_PATTERN =
  /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufffe\uffff]/gu;
/** A leading dot hides a file, and Windows drops trailing dots and spaces. */
const OUTER_DOTS_PATTERN = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns a name after `title` that is valid on the phone and on the computer that receives the file. */
export function createSafeFileName(title: string, extension: string): string {
  const printableTitle = title
    .normalize('NFC')
    .replace(UNPRINTABLE_PATTERN, ' ')
    .replace(RESERVED_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(OUTER_DOTS_PATTERN, '');
  const stem = Array.from(printableTitle)
    .slice(0, MAX_STEM_CODE_POINT_COUNT)
    .join('')
    .replace(OUTER_DOTS_PATTERN, '');
  return `${WINDOWS_DEVICE_PATTERN.test(stem) ? '_' : ''}${stem || FALLBACK_STEM}.${extension}`;
}
