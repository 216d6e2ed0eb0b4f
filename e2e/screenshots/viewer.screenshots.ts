import { expect, saveScreenshots, test } from '../support/test';
import { getButton, openFirstDemoPage, startDrag } from '../support/viewer';

test('page viewer and crop editor', async ({ page }) => {
  await openFirstDemoPage(page, { query: 'letter' });
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await saveScreenshots(page, 'page-image');

  await getButton(page, 'Text').click();
  await saveScreenshots(page, 'page-text');

  await getButton(page, 'Edit').click();
  await saveScreenshots(page, 'page-edit');
  await getButton(page, 'Done').click();

  await getButton(page, 'Compare').click();
  await expect(page.getByRole('slider')).toBeVisible();
  await saveScreenshots(page, 'page-compare');

  await getButton(page, 'Crop').click();
  await startDrag(page, page.getByLabel('Bottom left corner'), { x: 1, y: 0 });
  await saveScreenshots(page, 'crop-corners');
  await page.mouse.up();

  await page.getByRole('radio', { name: 'Margins' }).click();
  await expect(page.getByTestId('trim-preview')).toBeVisible();
  await saveScreenshots(page, 'crop-margins');
});
