import assert from 'node:assert/strict';
import { runInNewContext } from 'node:vm';

import { transformFileSync } from '@babel/core';

import { createEngineRecording } from '@/dev/hermes/engine-recording';
import { createNodeAdapters } from '@/dev/node/adapters';
import { loadSkia } from '@/dev/node/skia';
import { addSource } from '@/dev/scan/add-source';
import { createPhotoDecoder } from '@/dev/scan/photo-decoder';
import { createBook } from '@/lib/features/books/book-changes';
import { listPages } from '@/lib/features/books/page-queries';
import { startServices } from '@/lib/features/services';

import { buildVisionWorklet } from '../build-vision-worklet';

/** The two engines round `Math` functions differently in the last digits. */
const MAX_NUMBER_DIFFERENCE = 1e-4;

interface CompiledWorklet {
  __closure: object;
  __initData: { code: string };
}

/** Returns the source text that the phone's worklet runtime evaluates. */
function compileWorklet(): string {
  const transformed = transformFileSync(buildVisionWorklet(), {
    configFile: false,
    presets: [require.resolve('expo/internal/babel-preset')],
    envName: 'production',
    caller: Object.assign(
      { name: 'metro' },
      { bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
    ),
  });
  const moduleExports: { loadVisionModule?: CompiledWorklet } = {};
  runInNewContext(transformed?.code ?? '', { exports: moduleExports, require, global: globalThis });
  assert.ok(moduleExports.loadVisionModule, 'The generated module does not export loadVisionModule');
  const { __closure: closure, __initData: initData } = moduleExports.loadVisionModule;
  assert.deepEqual(Object.keys(closure), [], 'The vision worklet captures outer variables');
  return initData.code;
}

function assertEquivalent(actual: unknown, expected: unknown, valuePath: string): void {
  const message = `${valuePath} differs between Hermes and Node`;
  if (typeof expected === 'number') {
    assert.ok(
      Math.abs(Number(actual) - expected) <= MAX_NUMBER_DIFFERENCE,
      `${message}: ${actual}, ${expected}`,
    );
  } else if (expected instanceof Uint8Array) {
    assert.ok(actual instanceof Uint8Array && Buffer.compare(actual, expected) === 0, message);
  } else if (typeof expected === 'object' && expected !== null) {
    for (const [key, value] of Object.entries(expected)) {
      assertEquivalent(Reflect.get(Object(actual), key), value, `${valuePath}.${key}`);
    }
  } else {
    assert.equal(actual, expected, message);
  }
}

/** Scans a demo spread in Node, then repeats every engine call with the phone's worklet in the Hermes VM. */
export async function checkVisionWorklet(documentDirectory: string): Promise<void> {
  const { vision, results, replayInHermes } = createEngineRecording(await loadSkia());
  const adapters = await createNodeAdapters(documentDirectory);
  const photoDecoder = createPhotoDecoder(vision);
  const services = await startServices({
    ...adapters,
    liveVision: vision,
    pageVision: photoDecoder.pageVision,
  });
  const bookId = await createBook(services, { title: 'Demo', language: 'en', source: 'scan' });
  await addSource(
    { ...services, photoDecoder },
    { bookId, mode: 'spread', sourcePath: 'dev/demo-book/spread-1.jpg' },
  );
  await services.pageQueue.waitUntilIdle();
  const pages = await services.database.read((queries) => listPages(queries, bookId));
  assert.deepEqual(
    pages.map(({ state }) => state),
    ['ready', 'ready'],
  );

  replayInHermes(compileWorklet()).forEach(({ name, result }, index) =>
    assertEquivalent(result, results[index], name),
  );
}
