import {
  createCaptureState,
  isShutterEnabled,
  reduceCaptureState,
  shouldAcceptTap,
  shouldAutoCapture,
} from './capture-rules';
import { selectHint } from './hints';

// These tests replay scripted analyses, whose signature is the number of the spread in view.
jest.mock('@/lib/vision/live/signature', () => ({
  ...jest.requireActual('@/lib/vision/live/signature'),
  compareSignatures: (first, second) => Math.min(1, Math.abs(first[0] - second[0])),
}));

const NO_BOOK = { detection: null, meshes: [], brightness: 0.5, sharpness: 0.8, signature: null };

function showBook({ spread = 1, offset = 0, coverage = 0.5, sharpness = 0.8, brightness = 0.7 } = {}) {
  const corners = [
    [0.1, 0.2],
    [0.9, 0.2],
    [0.9, 0.8],
    [0.1, 0.8],
  ].map(([x, y]) => ({ x: x + offset, y }));
  const detection = { pages: [], corners, coverage };
  return { detection, meshes: [], brightness, sharpness, signature: Float32Array.of(spread) };
}

function createReplay(framesPerSecond, { autoCapture = true } = {}) {
  let frameIndex = 0;
  const getTimeMs = () => Math.round((frameIndex * 1000) / framesPerSecond);
  const replay = {
    state: createCaptureState('spread'),
    captures: [],
    statuses: new Set(),

    dispatch(event) {
      replay.state = reduceCaptureState(replay.state, event);
    },
    capture(trigger, timestampMs) {
      replay.captures.push({ trigger, timestampMs, spread: replay.state.content?.signature[0] });
      replay.dispatch({ type: 'captureStarted', trigger, timestampMs });
    },
    /** `view` is an analysis, or a function from the time in milliseconds to one. */
    play(durationMs, view) {
      const endMs = getTimeMs() + durationMs;
      for (; getTimeMs() < endMs; frameIndex += 1) {
        const timestampMs = getTimeMs();
        const analysis = typeof view === 'function' ? view(timestampMs) : view;
        replay.dispatch({ type: 'frameAnalyzed', analysis, timestampMs });
        replay.statuses.add(replay.state.detection.status);
        if (autoCapture && shouldAutoCapture(replay.state)) replay.capture('auto', timestampMs);
      }
    },
    tap({ isManual = false, timestampMs = getTimeMs() } = {}) {
      if (shouldAcceptTap(replay.state, isManual, timestampMs)) replay.capture('tap', timestampMs);
    },
    enableAutoCapture() {
      autoCapture = true;
    },
    getCapturedSpreads: () => replay.captures.map(({ spread }) => spread),
    getHint: (context = {}) =>
      selectHint(replay.state, { isManual: false, isTakingPhoto: false, ...context }),
  };
  return replay;
}

describe.each([1, 10, 30])('at %i frames a second', (framesPerSecond) => {
  const frameIntervalMs = 1000 / framesPerSecond;

  it('captures on the first frame after the book has been steady for 0.5 s', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(3000, showBook());
    expect(replay.captures[0].timestampMs).toBe(Math.max(500, frameIntervalMs));
  });

  it('does not detect a book that covers less than 30% of the frame', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(3000, showBook({ coverage: 0.29 }));
    expect([...replay.statuses]).toEqual(['tooFar']);
  });

  it('detects a book through hand shake', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(2000, (timeMs) => showBook({ offset: 0.012 * Math.sin(timeMs / 40) }));
    expect(replay.state.detection.status).toBe('detected');
  });

  it('does not detect a book that moves across the frame', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(3000, (timeMs) => showBook({ offset: timeMs / 10_000 }));
    expect([...replay.statuses]).toEqual(['stabilizing']);
  });

  it('captures a spread that is held for 10 s once', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(10_000, showBook());
    expect(replay.getCapturedSpreads()).toEqual([1]);
  });

  it('captures again after a page turn, and not while the hand moves', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(10_000, showBook({ spread: 1 }));
    replay.play(3000, (timeMs) => showBook({ spread: 100 + timeMs / 300 }));
    replay.play(5000, showBook({ spread: 2 }));
    expect(replay.getCapturedSpreads()).toEqual([1, 2]);
  });

  it('does not capture a spread again after it left the frame and returned', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(3000, showBook());
    replay.play(3000, NO_BOOK);
    replay.play(3000, showBook());
    expect(replay.getCapturedSpreads()).toEqual([1]);
  });

  it('does not capture a spread again after a change of mode and back', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(3000, showBook());
    replay.dispatch({ type: 'modeChanged', mode: 'single' });
    replay.dispatch({ type: 'modeChanged', mode: 'spread' });
    replay.play(3000, showBook());
    expect(replay.getCapturedSpreads()).toEqual([1]);
  });

  it('leaves at least 1.5 s between captures of quickly turned pages', () => {
    const replay = createReplay(framesPerSecond);
    for (const spread of [1, 2, 3, 4, 5]) replay.play(1100, showBook({ spread }));
    const times = replay.captures.map(({ timestampMs }) => timestampMs);
    const intervals = times.slice(1).map((timeMs, index) => timeMs - times[index]);
    expect(intervals.length).toBeGreaterThan(1);
    expect(Math.min(...intervals)).toBeGreaterThanOrEqual(1500);
  });

  it('captures through a noisy signature, after a longer wait', () => {
    const replay = createReplay(framesPerSecond);
    let frameCount = 0;
    replay.play(4000, () => showBook({ spread: 1 + 0.3 * (frameCount++ % 2) }));
    expect(replay.captures.map(({ timestampMs }) => timestampMs)).toEqual([
      Math.max(1500, 2 * frameIntervalMs),
    ]);
  });

  it('waits for a sharp frame', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(3000, showBook({ sharpness: 0.3 }));
    replay.play(2000, showBook());
    expect(replay.captures.map(({ timestampMs }) => timestampMs)).toEqual([3000]);
  });

  it('does not auto-capture a spread that a tap took', () => {
    const replay = createReplay(framesPerSecond, { autoCapture: false });
    replay.play(2000, showBook());
    replay.tap();
    replay.enableAutoCapture();
    replay.play(5000, showBook());
    expect(replay.captures.map(({ trigger }) => trigger)).toEqual(['tap']);
  });

  it('does not auto-capture a spread that a manual tap took before it was detected', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(1000, NO_BOOK);
    replay.tap({ isManual: true });
    replay.play(5000, showBook({ spread: 1 }));
    replay.play(3000, showBook({ spread: 2 }));
    expect(replay.getCapturedSpreads()).toEqual([undefined, 2]);
  });

  it.each([
    [1499, 1],
    [1500, 2],
  ])('a tap %i ms after an auto-capture leaves %i captures', (delayMs, expectedCount) => {
    const replay = createReplay(framesPerSecond);
    replay.play(1100, showBook());
    replay.tap({ timestampMs: replay.captures[0].timestampMs + delayMs });
    expect(replay.captures).toHaveLength(expectedCount);
  });

  it('captures the same spread again after a failed capture', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(1100, showBook());
    replay.dispatch({ type: 'captureFailed' });
    replay.play(5000, showBook());
    expect(replay.getCapturedSpreads()).toEqual([1, 1]);
  });

  it('does not auto-capture the spread in view after Undo', () => {
    const replay = createReplay(framesPerSecond);
    replay.play(2000, showBook());
    replay.dispatch({ type: 'captureUndone' });
    replay.play(5000, showBook());
    expect(replay.getCapturedSpreads()).toEqual([1]);
  });
});

describe('a lost book', () => {
  it.each([
    [300, 'detected'],
    [400, 'searching'],
  ])('after %i ms is %s', (durationMs, expectedStatus) => {
    const replay = createReplay(10);
    replay.play(1000, showBook());
    replay.play(durationMs, NO_BOOK);
    expect(replay.state.detection.status).toBe(expectedStatus);
  });
});

describe('the shutter', () => {
  it('is disabled while the book stabilizes', () => {
    const replay = createReplay(10);
    replay.play(400, showBook());
    expect(isShutterEnabled(replay.state, false)).toBe(false);
  });

  it('is enabled without a book in manual capture', () => {
    expect(isShutterEnabled(createCaptureState('spread'), true)).toBe(true);
  });

  it('accepts two taps in quick succession', () => {
    const replay = createReplay(10, { autoCapture: false });
    replay.play(1000, showBook());
    replay.tap();
    replay.tap();
    expect(replay.captures).toHaveLength(2);
  });
});

describe('the hint', () => {
  it.each([
    ['pointAtBook', 1000, NO_BOOK],
    ['moreLight', 1000, { ...NO_BOOK, brightness: 0.1 }],
    ['moveCloser', 1000, showBook({ coverage: 0.2 })],
    ['holdStill', 300, showBook()],
    ['holdStill', 1000, showBook({ sharpness: 0.3 })],
    ['moreLight', 1000, showBook({ sharpness: 0.3, brightness: 0.1 })],
    ['bookDetected', 1000, showBook()],
  ])('is %s in case %#', (expectedHint, durationMs, analysis) => {
    const replay = createReplay(10, { autoCapture: false });
    replay.play(durationMs, analysis);
    expect(replay.getHint()).toBe(expectedHint);
  });

  it('does not claim that pages are captured after a tap on an undetected book', () => {
    const replay = createReplay(10);
    replay.tap({ isManual: true });
    replay.play(3000, showBook());
    expect(replay.getHint()).toBe('tapToRescan');
  });

  it('asks for a page turn only once the photo is taken', () => {
    const replay = createReplay(10);
    replay.play(1000, showBook());
    expect([replay.getHint({ isTakingPhoto: true }), replay.getHint()]).toEqual(['bookDetected', 'turnPage']);
  });
});
