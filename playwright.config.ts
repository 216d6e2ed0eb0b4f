import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

/** In order of preference: the headless shell starts fastest. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Set DEV_PORT to reuse a dev server that is already running. */
const port = process.env.DEV_PORT ?? '8089';
const isTakingScreenshots = Boolean(process.env.SCREENSHOT_DIRECTORY);

export default defineConfig({
  testDir: 'e2e',
  testMatch: isTakingScreenshots ? '*.screenshots.ts' : '*.spec.ts',
  workers: 1,
  // CI shares its cores with the other checks. The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 90_000 },
  globalSetup: './e2e/support/warm-up.ts',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: isTakingScreenshots ? 2 : 1,
    locale: 'en-GB',
    actionTimeout: 90_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--enable-unsafe-swiftshader'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `http://localhost:${port}`,
    reuseExistingServer: Boolean(process.env.DEV_PORT),
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
