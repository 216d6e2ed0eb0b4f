/* global jest */
// Mocks the native code that the phone entry needs and jest-expo lacks. expo-file-system brings an in-memory mock.
import { openNodeSqlDriver } from '../node/sql-driver';

// Worklets run on the test's thread.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: async (runtime, worklet, ...workletArguments) => worklet(...workletArguments),
}));

// Metro's configuration generates this file from the engine, so a fresh clone lacks it.
jest.mock(
  '../../lib/platform/device/generated/vision-worklet',
  () => ({ loadVisionModule: () => require('@/lib/vision/engine') }),
  { virtual: true },
);

jest.mock('@shopify/react-native-skia', () => ({
  Skia: { ColorFilter: {}, Data: {}, Image: {}, ImageFilter: {}, PathBuilder: {}, Shader: {}, Surface: {} },
}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('onnxruntime-react-native', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis.expo.modules, {
  AudioFocus: {},
  BackupExclusion: { excludeDirectory: async () => {} },
  PdfRenderer: { getPageCount: async () => 0 },
  PreviewFrames: {},
});

/** Returns the part of an expo-sqlite connection that the app uses, on an empty sql.js database. */
export async function openSqliteConnection() {
  const driver = await openNodeSqlDriver();
  return {
    execAsync: jest.fn(driver.execute),
    prepareAsync: async (sql) => ({
      async executeForRawResultAsync(parameters) {
        const rows = await driver.query(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
  };
}
