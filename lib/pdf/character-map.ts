import { formatUint16Hex, formatUtf16Hex } from './syntax';

const MAX_CODE = 0xffff;
const MAX_ENTRIES_PER_SECTION = 100;
const REPLACEMENT_CHARACTER = '\ufffd';
/** Control characters, and surrogates without a partner. */
const INVALID_CHARACTER_PATTERN = /[\u0000-\u001f\u007f-\u009f\ud800-\udfff]/u;

/**
 * Numbers the characters of one document from 1, in order of first use. Unlike UTF-16 code units,
 * these codes also cover characters beyond U+FFFF, which Poppler does not rebuild from surrogates.
 */
export class CharacterMap {
  private readonly hexCodes = new Map<string, string>();

  constructor() {
    this.assignCode(REPLACEMENT_CHARACTER);
  }

  get characterCount(): number {
    return this.hexCodes.size;
  }

  /** Returns four hexadecimal digits for each code point of `text`. */
  encode(text: string): string {
    let hex = '';
    for (const character of text) hex += this.hexCodes.get(character) ?? this.assignCode(character);
    return hex;
  }

  /** Returns the CMap with which a viewer turns codes back into text. */
  formatToUnicodeCMap(): string {
    const entries = Array.from(
      this.hexCodes,
      ([character, code]) => `<${code}> <${formatUtf16Hex(character)}>`,
    );
    const sections: string[] = [];
    for (let start = 0; start < entries.length; start += MAX_ENTRIES_PER_SECTION) {
      const sectionEntries = entries.slice(start, start + MAX_ENTRIES_PER_SECTION);
      sections.push(`${sectionEntries.length} beginbfchar`, ...sectionEntries, 'endbfchar');
    }
    return [
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
      '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
      '1 begincodespacerange <0000> <ffff> endcodespacerange',
      ...sections,
      'endcmap CMapName currentdict /CMap defineresource pop end end',
    ].join('\n');
  }

  private assignCode(character: string): string {
    if (this.hexCodes.size === MAX_CODE || INVALID_CHARACTER_PATTERN.test(character)) {
      return this.encode(REPLACEMENT_CHARACTER);
    }
    const hexCode = formatUint16Hex(this.hexCodes.size + 1);
    this.hexCodes.set(character, hexCode);
    return hexCode;
  }
}
