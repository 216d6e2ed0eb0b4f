// Writes assets/licenses.json for the Licences screen. Run it after a change of dependencies:
// `npx tsx scripts/collect-licenses.ts`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');

interface Component {
  name: string;
  license: string;
  text: string;
}

const readText = (filePath: string) => readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');

/** Joins hard-wrapped lines, so that paragraphs wrap at the phone's width. */
const unwrapLines = (text: string) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

const APACHE_TEXT = readText('assets/ocr/LICENSE');
const MIT_PERMISSION_TEXT = readText('node_modules/react/LICENSE').replace(/^[^]*?(?=Permission is)/, '');

/** What ships inside a package or in assets/ under a licence of its own. */
const BUNDLED_WORKS: Component[] = [
  {
    name: 'Tesseract language data',
    license: 'Apache-2.0',
    text: `${readText('assets/ocr/NOTICE')}\n\n${APACHE_TEXT}`,
  },
  { name: 'Inter', license: 'OFL-1.1', text: readText('node_modules/@expo-google-fonts/inter/LICENSE_FONT') },
  {
    name: 'Literata',
    license: 'OFL-1.1',
    text: readText('node_modules/@expo-google-fonts/literata/LICENSE_FONT'),
  },
  { name: 'Material Design Icons', license: 'Apache-2.0', text: APACHE_TEXT },
  { name: 'Skia', license: 'BSD-3-Clause', text: readText('node_modules/canvaskit-wasm/LICENSE') },
];

/** Returns the standard text for a package that publishes no licence file. */
function createStandardText(license: string, author: unknown): string {
  if (license === 'Apache-2.0') return APACHE_TEXT;
  if (license === 'MIT' && typeof author === 'string')
    return `Copyright (c) ${author}\n\n${MIT_PERMISSION_TEXT}`;
  throw new Error(`No standard text for license=${license} author=${JSON.stringify(author)}`);
}

function readPackage(name: string): Component {
  const directory = `node_modules/${name}`;
  const { license, author } = JSON.parse(readText(`${directory}/package.json`));
  const fileName = readdirSync(path.join(ROOT_DIRECTORY, directory)).find((entry) =>
    /^licen[cs]e/i.test(entry),
  );
  return {
    name,
    license,
    text: fileName ? readText(`${directory}/${fileName}`) : createStandardText(license, author),
  };
}

const packageNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
const allComponents = [...BUNDLED_WORKS, ...packageNames.map(readPackage)];
const texts = [...new Set(allComponents.map(({ text }) => unwrapLines(text)))];
const components = allComponents.map(({ name, license, text }) => ({
  name,
  license,
  textIndex: texts.indexOf(unwrapLines(text)),
}));
writeFileSync(
  path.join(ROOT_DIRECTORY, 'assets/licenses.json'),
  `${JSON.stringify({ components, texts }, null, 2)}\n`,
);
