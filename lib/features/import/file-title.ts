import { MAX_TITLE_LENGTH } from '../books/title';

/** Returns a valid book title: `fileName` without its extension, or `fallbackTitle` if nothing is left. */
export function getTitleFromFileName(fileName: string, fallbackTitle: string): string {
  // iOS reports accents in decomposed form.
  const baseName = fileName
    .normalize('NFC')
    .replace(/\.[a-z][a-z\d]{1,4}$/i, '')
    .replace(/\s+/g, ' ')
    .trim();
  return [...baseName].slice(0, MAX_TITLE_LENGTH).join('').trim() || fallbackTitle;
}
