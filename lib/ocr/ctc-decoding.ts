import type { Alphabet, NetworkOutput } from './network';

/** Han characters take the most codes. */
const MAX_CODE_COUNT = 5;

/** `start` and `end` are fractions (0 to 1) of the line image's width. The network emits near the glyph. */
export interface DecodedCharacter {
  text: string;
  start: number;
  end: number;
  probability: number;
}

interface Emission {
  code: number;
  startStep: number;
  endStep: number;
  probability: number;
}

/** Merges repeated codes and drops blanks. */
function collapseCodes({ codes, probabilities }: NetworkOutput, blankCode: number): Emission[] {
  const emissions: Emission[] = [];
  for (let step = 0; step < codes.length; step++) {
    const code = codes[step];
    if (code === blankCode) continue;
    if (code === codes[step - 1]) {
      const emission = emissions[emissions.length - 1];
      emission.endStep = step + 1;
      emission.probability = Math.max(emission.probability, probabilities[step]);
    } else {
      emissions.push({ code, startStep: step, endStep: step + 1, probability: probabilities[step] });
    }
  }
  return emissions;
}

/** One character's codes can be a prefix of another's, so the longest match wins. */
function matchSymbol(
  emissions: Emission[],
  start: number,
  symbols: Alphabet['symbols'],
  maxCodeCount: number,
) {
  let match = { text: '', codeCount: 1 };
  let key = '';
  for (let codeCount = 1; codeCount <= maxCodeCount && start + codeCount <= emissions.length; codeCount++) {
    key += (codeCount > 1 ? ',' : '') + emissions[start + codeCount - 1].code;
    if (symbols[key] !== undefined) match = { text: symbols[key], codeCount };
  }
  return match;
}

/** Greedy CTC decoding. A code sequence that is no character yields an empty text with probability 0. */
export function decodeCharacters(
  output: NetworkOutput,
  { blankCode, symbols }: Alphabet,
): DecodedCharacter[] {
  const emissions = collapseCodes(output, blankCode);
  const stepCount = output.codes.length;
  const characters: DecodedCharacter[] = [];
  for (let index = 0; index < emissions.length;) {
    const { text, codeCount } = matchSymbol(emissions, index, symbols, MAX_CODE_COUNT);
    const parts = emissions.slice(index, index + codeCount);
    characters.push({
      text,
      start: parts[0].startStep / stepCount,
      end: parts[codeCount - 1].endStep / stepCount,
      probability: text ? Math.min(...parts.map(({ probability }) => probability)) : 0,
    });
    index += codeCount;
  }
  return characters;
}
