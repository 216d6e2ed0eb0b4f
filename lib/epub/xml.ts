const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const MARKUP_PATTERN = /[&<>"]/g;
/** XML has no escape for control characters, surrogates without a partner, U+FFFE and U+FFFF. */
const FORBIDDEN_PATTERN = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f-\u009f\ud800-\udfff\ufffe\uffff]/gu;

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** Replaces each character that XML cannot hold with a space. */
export function replaceForbiddenCharacters(text: string): string {
  return text.replace(FORBIDDEN_PATTERN, ' ');
}

/** Makes `text` safe as element content and as a double-quoted attribute value. */
export function escapeXml(text: string): string {
  return replaceForbiddenCharacters(text).replace(MARKUP_PATTERN, (character) => ENTITIES[character]);
}
