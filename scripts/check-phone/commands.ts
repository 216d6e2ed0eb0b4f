import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

const OFFLINE_ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Node script that `scriptSpecifier` resolves to, and returns its standard output. */
export function runNodeScript(
  scriptSpecifier: string,
  scriptArguments: string[],
  workingDirectory = '.',
): string {
  return execFileSync(process.execPath, [require.resolve(scriptSpecifier), ...scriptArguments], {
    cwd: workingDirectory,
    env: OFFLINE_ENVIRONMENT,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
}
