import spread1 from './spread-1.json';
import spread2 from './spread-2.json';
import spread3 from './spread-3.json';

const PARAGRAPH_START =
  /\n(?=The ferry|Nobody had|She asked the|“You|The path|Nora had|There was a f|She was|There were|The lamp room|Her first|In the morning|She showed|“Those|“And|“The school|When he had|She had meant|The fog|A little|She went|“Four|Nora walked)/g;
const RUNNING_HEADER = /^.*HARBOUR LIGHT.*\n/;

/** The six pages of the demo book as error-free OCR returns them, with a blank line before each paragraph. */
export const DEMO_PAGE_TEXTS = [spread1, spread2, spread3]
  .flatMap(({ pages }) => pages)
  .map(({ text }) => text.replace(PARAGRAPH_START, '\n\n').replace(RUNNING_HEADER, '$&\n'));
