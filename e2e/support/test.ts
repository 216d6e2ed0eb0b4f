import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

const COLOR_SCHEME_TRANSITION_MS = 500;

/** Every test fails on an uncaught error, and on any request that leaves the dev server. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, runTest) => {
    const externalUrls = [];
    const uncaughtErrors = [];
    const recordUrl = (url) => {
      const isNetworkUrl = /^(http|ws)s?:/.test(url);
      if (isNetworkUrl && new URL(url).host !== new URL(baseURL).host) externalUrls.push(url);
    };
    context.on('request', (request) => recordUrl(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => recordUrl(socket.url())));
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
    await runTest(context);
    expect(externalUrls).toEqual([]);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };

/** Writes the page as STATE-light.png and STATE-dark.png. */
export async function saveScreenshots(page, stateName) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(COLOR_SCHEME_TRANSITION_MS);
    await page.screenshot({
      path: path.join(process.env.SCREENSHOT_DIRECTORY, `${stateName}-${colorScheme}.png`),
    });
  }
}
