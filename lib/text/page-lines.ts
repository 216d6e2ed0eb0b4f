export interface TextPage {
  id: string;
  /** The effective text. Null while it is unknown, because the page is still processing or has failed. */
  text: string | null;
}

/** A non-blank line of a page, trimmed. */
export interface PageLine {
  text: string;
  pageIndex: number;
  /** The offset of `text` in the page's text, in UTF-16 code units. */
  charOffset: number;
  followsBlankLine: boolean;
}

export function splitPageLines(pageText: string, pageIndex: number): PageLine[] {
  const lines: PageLine[] = [];
  let lineOffset = 0;
  let followsBlankLine = false;
  for (const rawLine of pageText.split('\n')) {
    const text = rawLine.trim();
    if (text !== '') {
      const indentLength = text.length === rawLine.length ? 0 : rawLine.indexOf(text[0]);
      lines.push({ text, pageIndex, charOffset: lineOffset + indentLength, followsBlankLine });
    }
    followsBlankLine = text === '';
    lineOffset += rawLine.length + 1;
  }
  return lines;
}

/** Returns a function that calls `compute` at most once for each page index. */
export function memoizeByPage<Value extends object>(
  compute: (pageIndex: number) => Value,
): (pageIndex: number) => Value {
  const values = new Map<number, Value>();
  return (pageIndex) => {
    const value = values.get(pageIndex) ?? compute(pageIndex);
    values.set(pageIndex, value);
    return value;
  };
}
