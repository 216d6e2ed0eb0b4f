import { strToU8 } from 'fflate';

import type { AlignedLine } from '@/lib/text/word-alignment';

import { CharacterMap } from './character-map';
import { buildGlyphlessFont, EMPTY_GLYPH_ID, encodeUint16s, FONT_METRICS } from './glyphless-font';
import { readJpegHeader } from './jpeg-header';
import { ObjectWriter, type WriteBytes } from './object-writer';
import { formatDate, formatNumber, formatReference, formatTextString } from './syntax';
import { FONT_RESOURCE_NAME, formatTextLayer } from './text-layer';

const A4_WIDTH_PT = 595.276;
const FONT_NAME = 'FlatleafGlyphless';
const IS_LATIN_1 = true;
const FIXED_PITCH_SYMBOLIC_FLAGS = 0b101;

export interface PdfMetadata {
  title: string;
  author: string | null;
  /** A BCP-47 tag. */
  language: string;
  createdAt: Date;
}

export interface PdfPage {
  /** Embedded unchanged. */
  jpeg: Uint8Array;
  /** The invisible text, in reading order. */
  lines: AlignedLine[];
}

/** Writes a PDF page by page, so its memory does not depend on the page count. Calls must not overlap. */
export class PdfWriter {
  private readonly objects: ObjectWriter;
  private readonly characterMap = new CharacterMap();
  private readonly pageObjectNumbers: number[] = [];
  private readonly pageTreeNumber: number;
  private readonly fontNumber: number;

  constructor(writeBytes: WriteBytes) {
    this.objects = new ObjectWriter(writeBytes);
    this.pageTreeNumber = this.objects.reserveObjectNumber();
    this.fontNumber = this.objects.reserveObjectNumber();
  }

  async addPage({ jpeg, lines }: PdfPage): Promise<void> {
    const { width, height, colorSpace } = readJpegHeader(jpeg);
    const sizePt = { width: A4_WIDTH_PT, height: (A4_WIDTH_PT * height) / width };
    const [widthPt, heightPt] = [sizePt.width, sizePt.height].map(formatNumber);

    const imageNumber = this.objects.addStream(
      `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} ` +
        `/ColorSpace /${colorSpace} /BitsPerComponent 8 /Filter /DCTDecode`,
      jpeg,
    );
    const drawImage = `q ${widthPt} 0 0 ${heightPt} 0 0 cm /Scan Do Q\n`;
    const drawText = lines.length > 0 ? formatTextLayer(lines, sizePt, this.characterMap) : '';
    const contentNumber = this.objects.addCompressedStream(strToU8(drawImage + drawText, IS_LATIN_1));
    const pageObjectNumber = this.objects.addDictionary(
      `/Type /Page /Parent ${formatReference(this.pageTreeNumber)} /MediaBox [0 0 ${widthPt} ${heightPt}] ` +
        `/Resources << /XObject << /Scan ${formatReference(imageNumber)} >> ` +
        `/Font << /${FONT_RESOURCE_NAME} ${formatReference(this.fontNumber)} >> >> ` +
        `/Contents ${formatReference(contentNumber)}`,
    );
    this.pageObjectNumbers.push(pageObjectNumber);
    await this.objects.flush();
  }

  async finish({ title, author, language, createdAt }: PdfMetadata): Promise<void> {
    this.addFont();
    this.objects.addDictionary(
      `/Type /Pages /Count ${this.pageObjectNumbers.length} /Kids [${this.pageObjectNumbers.map(formatReference).join('\n')}]`,
      this.pageTreeNumber,
    );
    const catalogNumber = this.objects.addDictionary(
      `/Type /Catalog /Pages ${formatReference(this.pageTreeNumber)} /Lang ${formatTextString(language)} ` +
        '/ViewerPreferences << /DisplayDocTitle true >>',
    );
    const infoNumber = this.objects.addDictionary(
      `/Title ${formatTextString(title)} ${author ? `/Author ${formatTextString(author)} ` : ''}` +
        `/Producer (Flatleaf) /CreationDate ${formatDate(createdAt)}`,
    );
    await this.objects.finish(catalogNumber, infoNumber);
  }

  private addFont(): void {
    const { advanceWidth, ascent, descent } = FONT_METRICS;
    const fontFile = buildGlyphlessFont();
    const fontFileNumber = this.objects.addStream(`/Length1 ${fontFile.length}`, fontFile);
    const descriptorNumber = this.objects.addDictionary(
      `/Type /FontDescriptor /FontName /${FONT_NAME} /Flags ${FIXED_PITCH_SYMBOLIC_FLAGS} ` +
        `/FontBBox [0 ${descent} ${advanceWidth} ${ascent}] /Ascent ${ascent} /Descent ${descent} ` +
        `/CapHeight ${ascent} /ItalicAngle 0 /StemV 0 /FontFile2 ${formatReference(fontFileNumber)}`,
    );
    const glyphIds = Array(this.characterMap.characterCount + 1).fill(EMPTY_GLYPH_ID);
    const glyphMapNumber = this.objects.addCompressedStream(encodeUint16s(glyphIds));
    const descendantNumber = this.objects.addDictionary(
      `/Type /Font /Subtype /CIDFontType2 /BaseFont /${FONT_NAME} /DW ${advanceWidth} ` +
        '/CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> ' +
        `/FontDescriptor ${formatReference(descriptorNumber)} /CIDToGIDMap ${formatReference(glyphMapNumber)}`,
    );
    const toUnicodeNumber = this.objects.addCompressedStream(
      strToU8(this.characterMap.formatToUnicodeCMap()),
    );
    this.objects.addDictionary(
      `/Type /Font /Subtype /Type0 /BaseFont /${FONT_NAME} /Encoding /Identity-H ` +
        `/DescendantFonts [${formatReference(descendantNumber)}] /ToUnicode ${formatReference(toUnicodeNumber)}`,
      this.fontNumber,
    );
  }
}
