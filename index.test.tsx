/* eslint-disable @typescript-eslint/no-require-imports -- Imports would not follow jest.resetModules. */
import { readFileSync } from 'node:fs';

import { openSqliteConnection } from '@/dev/testing/mock-native-modules';

// Without a cache, the first launch transforms the whole app.
jest.setTimeout(300_000);

const WAIT_OPTIONS = { timeout: 120_000 };

let connection;
let testingLibrary;

// Each test is a new launch. The entry keeps state in its modules, so they are required after the reset.
beforeEach(async () => {
  connection = await openSqliteConnection();
  jest.resetModules();
  require('expo-sqlite').openDatabaseAsync.mockResolvedValue(connection);
  testingLibrary = require('@testing-library/react-native/pure');
  // React Query's five-minute cache timers would keep Jest from exiting.
  require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout,
    setInterval,
    clearInterval,
  });
});

afterEach(() => testingLibrary.screen.unmountAsync());

function launchApp() {
  const registerComponent = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
  require('./index');
  const [, getRoot] = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main');
  testingLibrary.render(require('react').createElement(getRoot()));
}

const findText = (text) => testingLibrary.screen.findByText(text, {}, WAIT_OPTIONS);

async function pressButton(name) {
  testingLibrary.fireEvent.press(await testingLibrary.screen.findByRole('button', { name }, WAIT_OPTIONS));
}

it('starts on the empty Library', async () => {
  launchApp();

  expect(await findText('No books yet')).toBeTruthy();
});

it('reuses its connection and runtimes when a failed start is retried', async () => {
  connection.execAsync.mockRejectedValueOnce(new Error('database is locked'));
  launchApp();

  await pressButton('Try again');
  await findText('No books yet');

  expect(require('expo-sqlite').openDatabaseAsync).toHaveBeenCalledTimes(1);
  expect(require('react-native-worklets').createWorkletRuntime).toHaveBeenCalledTimes(2);
});

it('takes a picked PDF through the file store and the PDF renderer', async () => {
  const { File, Paths } = require('expo-file-system');
  const pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write(Uint8Array.from(readFileSync('dev/fixtures/pdf/xref-stream.pdf')));
  require('expo-document-picker').getDocumentAsync.mockResolvedValue({
    assets: [{ uri: pickedFile.uri, name: 'Notes #1.pdf' }],
  });
  require('@/modules/pdf-renderer').default.getPageCount.mockResolvedValue(3);
  launchApp();

  await pressButton('Import');
  await pressButton('Choose a PDF');

  expect(await findText('Import 3 pages')).toBeTruthy();
});
