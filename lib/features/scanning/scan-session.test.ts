import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createScriptedCamera } from '@/dev/fakes/scripted-camera';
import { openNodeSqlDriver } from '@/dev/node/sql-driver';
import {
  createDeferred,
  createLibraryFixture,
  createTestDirectory,
  startTestServices,
  waitUntil,
} from '@/dev/testing/library-fixture';
import { FULL_FRAME_QUAD, rotateQuad } from '@/lib/vision/geometry/quad';

import { findBook } from '../books/book-queries';
import { listPages } from '../books/page-queries';
import { createScanSession } from './scan-session';

const NEW_BOOK_TARGET = { kind: 'add', bookId: 'new', newBook: { title: 'Atlas', language: 'de' } };
const STEADY_BOOK = {
  detection: { pages: [], corners: FULL_FRAME_QUAD, coverage: 1 },
  meshes: [],
  brightness: 0.8,
  sharpness: 1,
  signature: new Float32Array(1),
};

// Every frame in these tests shows the same pages.
jest.mock('@/lib/vision/live/signature', () => ({
  ...jest.requireActual('@/lib/vision/live/signature'),
  compareSignatures: () => 0,
}));

const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

function createPhoto(content = 'photo', quarterTurns = 0) {
  const filePath = path.join(createTestDirectory(), `${randomUUID()}.jpg`);
  writeFileSync(filePath, content);
  return { uri: pathToFileURL(filePath).href, quarterTurns };
}

/** Frames one second apart. */
const createFrames = (count) => Array.from({ length: count }, (_, index) => ({ timestampMs: index * 1000 }));

/** Starts a session in manual capture. `getTarget` defaults to appending to the fixture's book. */
async function startSession({
  spreadCount = 0,
  getTarget = ({ bookId }) => ({ kind: 'add', bookId }),
  photos = [createPhoto(), createPhoto(), createPhoto()],
  frames = [],
  analyzeFrame = async () => STEADY_BOOK,
} = {}) {
  const camera = createScriptedCamera({ photos, frames });
  const liveVision = {
    run: async (name, ...rest) => (name === 'analyzeFrame' ? analyzeFrame(...rest) : undefined),
  };
  const fixture = await createLibraryFixture({ spreadCount, adapters: { camera, liveVision } });
  const listeners = { onCaptureError: jest.fn(), onAnalysisError: jest.fn() };
  const session = createScanSession(fixture.services, getTarget(fixture), listeners);
  session.setManual(true);
  const stop = session.start();
  stopFunctions.push(stop);
  const readNewBook = () => fixture.services.database.read((queries) => findBook(queries, 'new'));
  const readPhoto = async ({ rawImagePath }) =>
    Buffer.from(await fixture.services.fileStore.read(rawImagePath)).toString();
  return { ...fixture, ...listeners, session, stop, readNewBook, readPhoto };
}

describe('a tap', () => {
  it('appends a left and a right page with consecutive indexes', async () => {
    const { session, readPages } = await startSession({ spreadCount: 1 });
    await session.pressShutter();
    expect((await readPages()).slice(2)).toMatchObject([
      { index: 2, side: 'left' },
      { index: 3, side: 'right' },
    ]);
  });

  it('adds one page in one-page mode', async () => {
    const { session, readPages } = await startSession();
    session.setMode('single');
    await session.pressShutter();
    expect(await readPages()).toMatchObject([{ index: 0, side: 'single' }]);
  });

  it('inserts consecutive captures in order at insertIndex', async () => {
    const { session, readPages, readPhoto } = await startSession({
      spreadCount: 1,
      getTarget: ({ bookId }) => ({ kind: 'add', bookId, insertIndex: 1 }),
      photos: [createPhoto('first'), createPhoto('second')],
    });
    await session.pressShutter();
    await session.pressShutter();
    const insertedPages = (await readPages()).slice(1, 5);
    expect(await Promise.all(insertedPages.map(readPhoto))).toEqual(['first', 'first', 'second', 'second']);
  });

  it('is ignored without a detected book or manual capture', async () => {
    const { session, readPages } = await startSession();
    session.setManual(false);
    await session.pressShutter();
    expect(await readPages()).toEqual([]);
  });

  it('is ignored while the camera is taking a photo', async () => {
    const { session, readPages } = await startSession();
    await Promise.all([session.pressShutter(), session.pressShutter()]);
    expect(await readPages()).toHaveLength(2);
  });

  it('is accepted while the previous photo is still being saved', async () => {
    const { session, services, readPages, readPhoto } = await startSession({
      photos: [createPhoto('first'), createPhoto('second')],
    });
    const slowDisk = createDeferred();
    const { importFile } = services.fileStore;
    jest
      .spyOn(services.fileStore, 'importFile')
      .mockImplementationOnce((...parameters) => slowDisk.promise.then(() => importFile(...parameters)));

    void session.pressShutter();
    await waitUntil(() => !session.store.getState().isTakingPhoto);
    void session.pressShutter();
    slowDisk.resolve();
    await session.finish();

    expect(await Promise.all((await readPages()).map(readPhoto))).toEqual([
      'first',
      'first',
      'second',
      'second',
    ]);
  });

  it('does not wait for the page queue', async () => {
    const { session, services, readPages } = await startSession();
    services.pageProcessor.blocker = createDeferred().promise;
    await session.pressShutter();
    await session.pressShutter();
    expect(await readPages()).toHaveLength(4);
  });

  it('reports a photo that fails, and accepts the next tap', async () => {
    const { session, onCaptureError, readPages } = await startSession({
      photos: [new Error('Image capture failed'), createPhoto()],
    });
    await session.pressShutter();
    await session.pressShutter();
    expect(onCaptureError.mock.calls).toMatchObject([[{ code: 'captureFailed' }]]);
    expect(await readPages()).toHaveLength(2);
  });
});

describe('the storage check before each capture', () => {
  it.each([
    [200_000_000, 'sufficient', 4],
    [199_000_000, 'low', 4],
    [49_000_000, 'full', 2],
  ])('with %i bytes free reports %s and leaves %i pages', async (byteCount, storageLevel, pageCount) => {
    const { session, services, readPages } = await startSession();
    await session.pressShutter();
    jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValue(byteCount);
    await session.pressShutter();
    expect(session.store.getState().storageLevel).toBe(storageLevel);
    expect(await readPages()).toHaveLength(pageCount);
  });
});

describe('a new book', () => {
  const startNewBookSession = (options) => startSession({ getTarget: () => NEW_BOOK_TARGET, ...options });

  it('is created with its first capture', async () => {
    const { session, readNewBook } = await startNewBookSession();
    await session.pressShutter();
    expect(await readNewBook()).toMatchObject({
      title: 'Atlas',
      language: 'de',
      source: 'scan',
      pageCount: 2,
    });
  });

  it('does not exist when its first photo cannot be stored', async () => {
    const { session, services, readNewBook } = await startNewBookSession();
    jest.spyOn(services.fileStore, 'importFile').mockRejectedValue(new Error('I/O error'));
    await session.pressShutter();
    expect(await readNewBook()).toBeNull();
  });

  it('is deleted when its only capture is undone', async () => {
    const { session, services, readNewBook } = await startNewBookSession();
    await session.pressShutter();
    await services.pageQueue.waitUntilIdle();
    await session.undoLastCapture();
    expect(await readNewBook()).toBeNull();
  });

  it('is created again by a capture after that', async () => {
    const { session, services, readNewBook } = await startNewBookSession();
    await session.pressShutter();
    await services.pageQueue.waitUntilIdle();
    await session.undoLastCapture();
    await session.pressShutter();
    expect(await readNewBook()).toMatchObject({ pageCount: 2 });
  });

  it('has every counted capture on the next launch', async () => {
    const { session, services, directory } = await startNewBookSession();
    services.pageProcessor.blocker = createDeferred().promise;
    await session.pressShutter();

    // The first launch is still running here, so the next one opens its own copy of the committed data.
    const databaseBytes = await services.database.read(async () => services.sqlDriver.exportBytes());
    const sqlDriver = await openNodeSqlDriver(databaseBytes);
    const nextLaunch = await startTestServices({ directory, adapters: { sqlDriver } });
    await nextLaunch.pageQueue.waitUntilIdle();

    const pages = await nextLaunch.database.read((queries) => listPages(queries, 'new'));
    expect(pages.map(({ state }) => state)).toEqual(['ready', 'ready']);
  });
});

describe('Undo', () => {
  it('removes only the last capture', async () => {
    const { session, readPages, readPhoto } = await startSession({
      photos: [createPhoto('first'), createPhoto('second')],
    });
    await session.pressShutter();
    await session.pressShutter();
    await session.undoLastCapture();
    expect(await Promise.all((await readPages()).map(readPhoto))).toEqual(['first', 'first']);
  });

  it('never removes pages of an earlier session', async () => {
    const { session, readPages } = await startSession({ spreadCount: 1 });
    await session.undoLastCapture();
    expect(await readPages()).toHaveLength(2);
  });
});

describe('a retake', () => {
  const startRetakeSession = () =>
    startSession({
      spreadCount: 1,
      getTarget: ({ bookId, pageIds }) => ({
        kind: 'retake',
        bookId,
        page: { id: pageIds[1], index: 1, side: 'right' },
      }),
      photos: [createPhoto('first'), createPhoto('second')],
    });

  it('replaces only that page, with the matching side', async () => {
    const { session, readPages, readPhoto } = await startRetakeSession();
    const [leftPage] = await readPages();
    await session.pressShutter();
    const pages = await readPages();
    expect(pages).toMatchObject([leftPage, { index: 1, side: 'right' }]);
    expect(await readPhoto(pages[1])).toBe('first');
  });

  it('takes one photo', async () => {
    const { session, readPages, readPhoto } = await startRetakeSession();
    await session.pressShutter();
    await session.pressShutter();
    expect(await readPhoto((await readPages())[1])).toBe('first');
  });
});

describe('the frames', () => {
  const waitForFrame = (session, timestampMs) =>
    waitUntil(() => session.store.getState().rules.latestFrame.timestampMs === timestampMs);

  it.each([
    { isAutoCaptureOn: true, isManual: false, expectedPageCount: 2 },
    { isAutoCaptureOn: true, isManual: true, expectedPageCount: 0 },
    { isAutoCaptureOn: false, isManual: false, expectedPageCount: 0 },
  ])('of a steady book add $expectedPageCount pages with %j', async (settings) => {
    const { session, readPages } = await startSession({ frames: createFrames(5) });
    session.setAutoCapture(settings.isAutoCaptureOn);
    session.setManual(settings.isManual);
    await waitForFrame(session, 4000);
    await session.finish();
    expect(await readPages()).toHaveLength(settings.expectedPageCount);
  });

  it('turn the interface with a sideways book', async () => {
    const detection = { ...STEADY_BOOK.detection, corners: rotateQuad(FULL_FRAME_QUAD, 3) };
    const { session } = await startSession({
      frames: createFrames(2),
      analyzeFrame: async () => ({ ...STEADY_BOOK, detection }),
    });
    await waitForFrame(session, 1000);
    expect(session.store.getState().rotation).toBe(90);
  });

  it('are analysed with the rotation that the page queue found', async () => {
    const analyzeFrame = jest.fn(async () => STEADY_BOOK);
    const { session, services } = await startSession({
      frames: createFrames(10_000),
      photos: [createPhoto('photo', 3)],
      analyzeFrame,
    });
    const upsideDownPage = {
      corners: rotateQuad(FULL_FRAME_QUAD, 2),
      edges: { top: [], bottom: [] },
      isFlat: false,
    };
    services.pageProcessor.detectPage = async () => upsideDownPage;
    await session.pressShutter();
    await waitUntil(() => analyzeFrame.mock.lastCall?.[1].preferredQuarterTurns > 0);
    expect(analyzeFrame.mock.lastCall[1].preferredQuarterTurns).toBe(1);
  });

  it('give way to manual capture when the analysis keeps failing', async () => {
    const { session, onAnalysisError } = await startSession({
      frames: createFrames(10),
      analyzeFrame: () => Promise.reject(new Error('Out of memory')),
    });
    session.setManual(false);
    await waitUntil(() => onAnalysisError.mock.calls.length > 0);
    expect(session.store.getState().isManual).toBe(true);
  });
});
