import { pressButton, startDrag } from '../support/controls';
import { expect, saveScreenshots, test } from '../support/test';
import { openFirstDemoPage } from '../support/viewer';

test('page viewer and crop editor', async ({ page }) => {
  await openFirstDemoPage(page, { query: 'letter' });
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await saveScreenshots(page, 'page-image');

  await pressButton(page, 'Text');
  await saveScreenshots(page, 'page-text');

  await pressButton(page, 'Edit');
  await saveScreenshots(page, 'page-edit');
  await pressButton(page, 'Done');

  await pressButton(page, 'Compare');
  await expect(page.getByRole('slider')).toBeVisible();
  await saveScreenshots(page, 'page-compare');

  await pressButton(page, 'Crop');
  await startDrag(page, page.getByLabel('Bottom left corner'), { x: 1, y: 0 });
  await saveScreenshots(page, 'crop-corners');
  await page.mouse.up();

  await page.getByRole('radio', { name: 'Margins' }).click();
  await expect(page.getByTestId('trim-preview')).toBeVisible();
  await saveScreenshots(page, 'crop-margins');
});
