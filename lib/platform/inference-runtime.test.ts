import { NETWORK_BATCH_SIZE } from '@/lib/ocr/network';

import { createInferenceRuntime } from './inference-runtime';

const LINE_IMAGE = { width: 1, height: 1, pixels: new Uint8Array(4) };

/** Answers each line with its width as the only code. */
function readWidths(inputs) {
  return Object.fromEntries(
    Object.values(inputs).flatMap(({ dimensions }, batchIndex) => [
      [`codes${batchIndex}`, { data: [dimensions[1]] }],
      [`probabilities${batchIndex}`, { data: [1] }],
    ]),
  );
}

class FakeTensor {
  constructor(type, data, dimensions) {
    this.dimensions = dimensions;
  }
}

/** The fake ONNX Runtime logs each call, and rejects with a string, as the phone's does, for a missing model. */
function createRuntimeFixture({ missingLanguage = null } = {}) {
  const events = [];
  const createSession = async (language) => {
    if (language === missingLanguage) throw 'Load model failed';
    events.push(`load ${language}`);
    return {
      release: async () => void events.push(`release ${language}`),
      async run(inputs) {
        events.push(`run ${language}`);
        return readWidths(inputs);
      },
    };
  };
  const onnxRuntime = { InferenceSession: { create: createSession }, Tensor: FakeTensor };
  return { events, runtime: createInferenceRuntime(onnxRuntime, async (language) => language) };
}

it('returns the outputs in the order of the lines, whatever their lengths', async () => {
  const { runtime } = createRuntimeFixture();
  const widths = [30, 900, 5, 400, 901, 30];

  const outputs = await runtime.runNetwork(
    'en',
    widths.map((width) => ({ ...LINE_IMAGE, width })),
  );

  expect(outputs.map(({ codes }) => codes[0])).toEqual(widths);
});

it('loads a language once for successive calls', async () => {
  const { events, runtime } = createRuntimeFixture();

  await runtime.runNetwork('en', [LINE_IMAGE]);
  await runtime.runNetwork('en', [LINE_IMAGE]);

  expect(events).toEqual(['load en', 'run en', 'run en']);
});

it('finishes a call before an overlapping one replaces its model', async () => {
  const { events, runtime } = createRuntimeFixture();

  await Promise.all([
    runtime.runNetwork('en', Array(NETWORK_BATCH_SIZE + 1).fill(LINE_IMAGE)),
    runtime.runNetwork('fr', [LINE_IMAGE]),
  ]);

  expect(events).toEqual(['load en', 'run en', 'run en', 'release en', 'load fr', 'run fr']);
});

it('rejects with recognitionFailed when a model cannot be loaded', async () => {
  const { runtime } = createRuntimeFixture({ missingLanguage: 'fr' });

  await expect(runtime.runNetwork('fr', [LINE_IMAGE])).rejects.toMatchObject({ code: 'recognitionFailed' });
});

it('loads the previous language again after a failed switch', async () => {
  const { events, runtime } = createRuntimeFixture({ missingLanguage: 'fr' });
  await runtime.runNetwork('en', []);
  await expect(runtime.runNetwork('fr', [])).rejects.toThrow();

  await runtime.runNetwork('en', [LINE_IMAGE]);

  expect(events).toEqual(['load en', 'release en', 'load en', 'run en']);
});
