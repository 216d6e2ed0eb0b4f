// Converts Tesseract's tessdata_fast networks to the ONNX models and alphabets in assets/ocr.
// Usage: npm run ocr:convert -- [TESSDATA_DIRECTORY]
import fs from 'node:fs';
import path from 'node:path';

import { OCR_LANGUAGES, type OcrLanguage } from '../../lib/ocr/languages';
import type { Alphabet } from '../../lib/ocr/network';
import { buildModel } from './model';
import { TESSERACT_LANGUAGES } from './tesseract-languages';
import { parseTraineddata } from './traineddata';

const DEBIAN_TESSDATA_DIRECTORY = '/usr/share/tesseract-ocr/5/tessdata';
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/ocr');

const [tessdataDirectory = DEBIAN_TESSDATA_DIRECTORY] = process.argv.slice(2);
const alphabets: Partial<Record<OcrLanguage, Alphabet>> = {};

for (const language of OCR_LANGUAGES) {
  const inputPath = path.join(tessdataDirectory, `${TESSERACT_LANGUAGES[language]}.traineddata`);
  const { layers, alphabet } = parseTraineddata(fs.readFileSync(inputPath));
  const model = buildModel(language, layers);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${language}.onnx`), model);
  alphabets[language] = alphabet;
  console.log(`${language}.onnx: ${model.length} bytes, ${Object.keys(alphabet.symbols).length} symbols`);
}

fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'alphabets.json'), `${JSON.stringify(alphabets)}\n`);
