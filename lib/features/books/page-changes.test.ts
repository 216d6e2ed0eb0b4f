import { pathToFileURL } from 'node:url';

import { createDeferred, createLibraryFixture } from '@/dev/testing/library-fixture';
import { FULL_FRAME_QUAD, NO_MARGIN_CROP } from '@/lib/vision/geometry/quad';

import { recropPage, requeuePage, resetPageCrop, retakePage, saveCorrectedText } from './page-changes';

const MANUAL_CROP = { corners: FULL_FRAME_QUAD, marginCrop: { ...NO_MARGIN_CROP, top: 0.1 } };
const RETAKE = { photoUri: pathToFileURL('dev/demo-book/cover.jpg').href, side: 'left' };

/** Applies `change` to a corrected page, and returns the page before it and after the queue has finished. */
async function changeCorrectedPage(change) {
  const { services, pageIds, readPage } = await createLibraryFixture({ spreadCount: 1 });
  await saveCorrectedText(services, pageIds[0], 'Corrected');
  const before = await readPage(pageIds[0]);
  await change(services, pageIds[0]);
  await services.pageQueue.waitUntilIdle();
  return { services, before, after: await readPage(pageIds[0]), facingPage: await readPage(pageIds[1]) };
}

it('keeps a correction when OCR runs again', async () => {
  const { after } = await changeCorrectedPage(requeuePage);

  expect(after.correctedText).toBe('Corrected');
});

it('keeps the image when OCR runs again', async () => {
  const { before, after } = await changeCorrectedPage(requeuePage);

  expect(after.processedImagePath).toBe(before.processedImagePath);
});

it('drops a correction when the user agrees', async () => {
  const { after } = await changeCorrectedPage((services, pageId) =>
    requeuePage(services, pageId, { dropsCorrection: true }),
  );

  expect(after.correctedText).toBeNull();
});

it('applies manual margins and keeps the correction', async () => {
  const { after } = await changeCorrectedPage((services, pageId) =>
    recropPage(services, pageId, MANUAL_CROP),
  );

  expect(after).toMatchObject({ marginCrop: MANUAL_CROP.marginCrop, correctedText: 'Corrected' });
});

it('returns to the automatic trim on reset', async () => {
  const { after } = await changeCorrectedPage(async (services, pageId) => {
    await recropPage(services, pageId, MANUAL_CROP);
    await resetPageCrop(services, pageId);
  });

  expect(after.marginCrop).toEqual(NO_MARGIN_CROP);
});

it('keeps the old image until the re-cropped one is ready', async () => {
  const { services, pageIds, readPage } = await createLibraryFixture({ spreadCount: 1 });
  const blocker = createDeferred();
  services.pageProcessor.blocker = blocker.promise;

  await recropPage(services, pageIds[0], MANUAL_CROP);

  expect(await services.fileStore.exists((await readPage(pageIds[0])).processedImagePath)).toBe(true);
  blocker.resolve();
  await services.pageQueue.waitUntilIdle();
});

it('refuses concave corners', async () => {
  const { services, pageIds } = await createLibraryFixture({ spreadCount: 1 });
  const corners = FULL_FRAME_QUAD.with(2, { x: 0.1, y: 0.1 });

  await expect(recropPage(services, pageIds[0], { corners, marginCrop: null })).rejects.toMatchObject({
    code: 'cornersInvalid',
  });
});

it('replaces the photo of only the retaken page', async () => {
  const { before, after, facingPage } = await changeCorrectedPage((services, pageId) =>
    retakePage(services, pageId, RETAKE),
  );

  expect(after.rawImagePath).not.toBe(before.rawImagePath);
  expect(facingPage.rawImagePath).toBe(before.rawImagePath);
});
