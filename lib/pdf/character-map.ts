import { escapeLiteralString, formatUint16Hex, formatUtf16Hex } from './syntax';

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
  private readonly encodedCodes = new Map<string, string>();

  constructor() {
    this.assignCode(REPLACEMENT_CHARACTER);
  }

  get characterCount(): number {
    return this.encodedCodes.size;
  }

  /** `literal` is the content of a literal string, in Latin-1: a two-byte code for each code point of `text`. */
  encode(text: string): { literal: string; codeCount: number } {
    let literal = '';
    let codeCount = 0;
    for (const character of text) {
      literal += this.encodedCodes.get(character) ?? this.assignCode(character);
      codeCount++;
    }
    return { literal, codeCount };
  }

  /** Returns the CMap with which a viewer turns codes back into text. */
  formatToUnicodeCMap(): string {
    const entries = Array.from(
      this.encodedCodes.keys(),
      (character, index) => `<${formatUint16Hex(index + 1)}> <${formatUtf16Hex(character)}>`,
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
    if (this.encodedCodes.size === MAX_CODE || INVALID_CHARACTER_PATTERN.test(character)) {
      return this.encode(REPLACEMENT_CHARACTER).literal;
    }
    const code = this.encodedCodes.size + 1;
    const encodedCode = escapeLiteralString(String.fromCharCode(code >> 8, code & 0xff));
    this.encodedCodes.set(character, encodedCode);
    return encodedCode;
  }
}
