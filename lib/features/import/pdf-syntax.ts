const TOKEN_PATTERN = /%[^\r\n]*|<<|>>|<[^<>]*>|\/?[^\s\0()<>[\]{}/%]+|[^\s\0]/g;

/** Returns the index after the literal string whose opening parenthesis precedes `startIndex`. */
function skipLiteralString(text: string, startIndex: number): number {
  let index = startIndex;
  for (let depth = 1; depth > 0 && index < text.length; index++) {
    if (text[index] === '\\') index++;
    else if (text[index] === '(') depth++;
    else if (text[index] === ')') depth--;
  }
  return index;
}

function decodeName(name: string): string {
  return name.replace(/#([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/**
 * Parses the first dictionary in `text` (ISO 32000, 7.3.7), and maps each of its keys, such as `/Root`, to the
 * first token of the value. Nested dictionaries, arrays, strings and comments contribute no keys.
 */
export function parseDictionary(text: string): Map<string, string> {
  const entries = new Map<string, string>();
  const tokenPattern = new RegExp(TOKEN_PATTERN);
  let depth = 0;
  let pendingKey: string | null = null;
  for (let match = tokenPattern.exec(text); match; match = tokenPattern.exec(text)) {
    const [token] = match;
    if (token.startsWith('%')) continue;
    if (pendingKey !== null) {
      entries.set(pendingKey, token);
      pendingKey = null;
    } else if (depth === 1 && token.startsWith('/')) {
      pendingKey = decodeName(token);
    }
    if (token === '(') tokenPattern.lastIndex = skipLiteralString(text, tokenPattern.lastIndex);
    else if (token === '<<' || token === '[') depth++;
    else if (token === '>>' || token === ']') depth--;
    if (token === '>>' && depth === 0) break;
  }
  return entries;
}
