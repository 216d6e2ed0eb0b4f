import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { bundleForHermes } from '../../scripts/bundle-for-hermes';
import { deserializeValue, serializeValue } from './serialization';

const BINARY_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_PATH = require.resolve(`hermes-engine-cli/${BINARY_DIRECTORY}/hermes`);

/**
 * Calls `run(input)`, exported by the module at `entryPath`, in the Hermes VM, and returns its awaited result.
 * Both may hold JSON values and typed arrays. `run` times itself with `Date.now()`.
 */
export function runInHermes<Result>(entryPath: string, input: unknown): Result {
  const script = `
    ${bundleForHermes(require.resolve('./serialization'), 'serialization')}
    ${bundleForHermes(entryPath, 'entry')}
    Promise.resolve(serialization.deserializeValue(${JSON.stringify(serializeValue(input))}))
      .then(entry.run)
      .then(function (result) { return { result: result }; }, function (error) { return { error: error.stack }; })
      .then(function (outcome) { print(serialization.serializeValue(outcome)); });`;
  const directory = mkdtempSync(path.join(os.tmpdir(), 'flatleaf-hermes-'));
  try {
    const scriptPath = path.join(directory, 'script.js');
    writeFileSync(scriptPath, script);
    const output = execFileSync(HERMES_PATH, ['-O', '-w', scriptPath], {
      encoding: 'utf8',
      maxBuffer: 2 ** 30,
    });
    const outcome = deserializeValue(output.trimEnd().split('\n').at(-1) ?? '') as {
      result: Result;
      error?: string;
    };
    if (outcome.error) throw new Error(`entryPath=${entryPath} failed in Hermes: ${outcome.error}`);
    return outcome.result;
  } finally {
    rmSync(directory, { recursive: true });
  }
}
