import type { Alphabet, NetworkOutput } from './network';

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

/** Greedy CTC decoding. A code sequence that is no character yields an empty text with probability 0. */
export function decodeCharacters(
  output: NetworkOutput,
  { blankCode, maxCodeCount, symbols }: Alphabet,
): DecodedCharacter[] {
  const emissions = collapseCodes(output, blankCode);
  const stepCount = output.codes.length;
  const characters: DecodedCharacter[] = [];
  let nextIndex = 0;
  while (nextIndex < emissions.length) {
    const firstIndex = nextIndex++;
    const start = emissions[firstIndex].startStep / stepCount;
    let character = { text: '', start, end: start, probability: 0 };
    let key = '';
    let probability = 1;
    // One character's codes can be a prefix of another's, so the longest match wins.
    for (let index = firstIndex; index < emissions.length && index < firstIndex + maxCodeCount; index++) {
      const emission = emissions[index];
      key = key ? `${key},${emission.code}` : String(emission.code);
      if (emission.probability < probability) probability = emission.probability;
      if (symbols[key] === undefined) continue;
      character = { text: symbols[key], start, end: emission.endStep / stepCount, probability };
      nextIndex = index + 1;
    }
    characters.push(character);
  }
  return characters;
}
