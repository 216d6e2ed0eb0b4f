import { startFrameLoop } from './frame-loop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startLoop(analysisDurationMs) {
  const options = { mode: 'spread', preferredQuarterTurns: 0 };
  const camera = { readFrame: jest.fn(async () => ({ timestampMs: performance.now() })) };
  const liveVision = {
    run: jest.fn(async (name) => {
      if (name === 'analyzeFrame') await new Promise((resolve) => setTimeout(resolve, analysisDurationMs));
    }),
  };
  const onFrame = jest.fn();
  const stop = startFrameLoop(
    { camera, liveVision },
    { getOptions: () => ({ ...options }), onFrame, onError: jest.fn() },
  );
  return { options, camera, liveVision, onFrame, stop };
}

it('reads no frame while the previous one is being analysed', async () => {
  const { camera } = startLoop(1000);
  await jest.advanceTimersByTimeAsync(999);
  expect(camera.readFrame).toHaveBeenCalledTimes(1);
});

it('reads no more than 30 frames a second', async () => {
  const { camera } = startLoop(1);
  await jest.advanceTimersByTimeAsync(980);
  expect(camera.readFrame).toHaveBeenCalledTimes(30);
});

it('neither reports nor reads frames once stopped', async () => {
  const { camera, onFrame, stop } = startLoop(100);
  await jest.advanceTimersByTimeAsync(50);
  stop();
  await jest.advanceTimersByTimeAsync(1000);
  expect([camera.readFrame.mock.calls.length, onFrame.mock.calls.length]).toEqual([1, 0]);
});

it('discards the running analysis and resets tracking when the mode changes', async () => {
  const { options, liveVision, onFrame } = startLoop(100);
  await jest.advanceTimersByTimeAsync(50);
  options.mode = 'single';
  await jest.advanceTimersByTimeAsync(100);
  expect(onFrame).not.toHaveBeenCalled();
  expect(liveVision.run.mock.calls.map(([name]) => name).slice(2)).toEqual(['resetTracking', 'analyzeFrame']);
});
