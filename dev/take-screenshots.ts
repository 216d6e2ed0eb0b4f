// Usage: npm run screenshots -- --output DIRECTORY [--grep TITLE] [AREA...]
import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { values, positionals } = parseArgs({
  options: { output: { type: 'string' }, grep: { type: 'string', default: '.' } },
  allowPositionals: true,
});
if (!values.output) throw new Error('--output DIRECTORY is required');

mkdirSync(values.output, { recursive: true });
const areaFilters = positionals.map((area) => `${area}.screenshots.ts`);
const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--grep', values.grep, ...areaFilters],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(values.output) } },
);
process.exitCode = status ?? 1;
