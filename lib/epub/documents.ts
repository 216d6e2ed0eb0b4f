import type { EpubParagraph } from './chapters';
import { escapeXml, replaceForbiddenCharacters, XML_DECLARATION } from './xml';

export const CONTENT_DIRECTORY = 'EPUB';
export const PACKAGE_FILE_NAME = 'package.opf';
export const NAVIGATION_FILE_NAME = 'nav.xhtml';
export const STYLESHEET_FILE_NAME = 'style.css';
const XHTML_MEDIA_TYPE = 'application/xhtml+xml';
/** EPUB requires a title, and one of only control characters leaves nothing. */
const FALLBACK_TITLE = 'Book';

export interface EpubMetadata {
  uuid: string;
  title: string;
  author: string | null;
  /** A BCP-47 tag. */
  language: string;
  modifiedAt: Date;
}

export interface ChapterDocument {
  id: string;
  fileName: string;
  title: string;
  paragraphs: EpubParagraph[];
}

export const CONTAINER_DOCUMENT = `${XML_DECLARATION}
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles>
<rootfile full-path="${CONTENT_DIRECTORY}/${PACKAGE_FILE_NAME}" media-type="application/oebps-package+xml"/>
</rootfiles>
</container>
`;

/** Leaves the font, its size and the colours to the e-reader. */
export const STYLESHEET = `h1, h2 { margin: 2em 0 1em; text-align: center; page-break-after: avoid; }
p { margin: 0; }
p + p { text-indent: 1.5em; }
.author { text-align: center; margin-bottom: 3em; }
`;

const formatField = (text: string | null) => escapeXml(replaceForbiddenCharacters(text ?? '').trim());
const formatTitle = ({ title }: EpubMetadata) => formatField(title) || FALLBACK_TITLE;

function formatXhtml(metadata: EpubMetadata, bodyLines: string[]): string {
  const language = escapeXml(metadata.language);
  return `${XML_DECLARATION}
<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${language}" xml:lang="${language}">
<head>
<title>${formatTitle(metadata)}</title>
<link rel="stylesheet" type="text/css" href="${STYLESHEET_FILE_NAME}"/>
</head>
<body>
${bodyLines.join('\n')}
</body>
</html>
`;
}

export function formatChapterDocument(metadata: EpubMetadata, { paragraphs }: ChapterDocument): string {
  return formatXhtml(
    metadata,
    paragraphs.map(({ text, isHeading }) =>
      isHeading ? `<h2>${escapeXml(text)}</h2>` : `<p>${escapeXml(text)}</p>`,
    ),
  );
}

/** Formats the book's first page: its title, author and table of contents. */
export function formatNavigationDocument(metadata: EpubMetadata, chapters: ChapterDocument[]): string {
  return formatXhtml(metadata, [
    `<h1>${formatTitle(metadata)}</h1>`,
    `<p class="author">${formatField(metadata.author)}</p>`,
    '<nav epub:type="toc"><ol>',
    ...chapters.map(({ fileName, title }) => `<li><a href="${fileName}">${escapeXml(title)}</a></li>`),
    '</ol></nav>',
  ]);
}

export function formatPackageDocument(metadata: EpubMetadata, chapters: ChapterDocument[]): string {
  const author = formatField(metadata.author);
  return [
    XML_DECLARATION,
    '<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="book-id">',
    '<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">',
    `<dc:identifier id="book-id">urn:uuid:${escapeXml(metadata.uuid)}</dc:identifier>`,
    `<dc:title>${formatTitle(metadata)}</dc:title>`,
    ...(author ? [`<dc:creator>${author}</dc:creator>`] : []),
    `<dc:language>${escapeXml(metadata.language)}</dc:language>`,
    `<meta property="dcterms:modified">${metadata.modifiedAt.toISOString().slice(0, 19)}Z</meta>`,
    '</metadata>',
    '<manifest>',
    `<item id="nav" href="${NAVIGATION_FILE_NAME}" media-type="${XHTML_MEDIA_TYPE}" properties="nav"/>`,
    `<item id="style" href="${STYLESHEET_FILE_NAME}" media-type="text/css"/>`,
    ...chapters.map(
      ({ id, fileName }) => `<item id="${id}" href="${fileName}" media-type="${XHTML_MEDIA_TYPE}"/>`,
    ),
    '</manifest>',
    '<spine>',
    '<itemref idref="nav"/>',
    ...chapters.map(({ id }) => `<itemref idref="${id}"/>`),
    '</spine>',
    '</package>',
  ].join('\n');
}
