import { pressButton } from './controls';
import { expect } from './test';

/** Opens the first page of the demo spread. */
export async function openFirstDemoPage(page, { scenario = 'demo-spread', query = '' } = {}) {
  await page.goto(`/books/demo/page?${new URLSearchParams({ scenario, query })}`);
  await expect(page.getByRole('heading', { name: 'Page 1 of 2' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeInViewport({ ratio: 1 });
}

export async function replacePageText(page, text) {
  await pressButton(page, 'Text');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Page text' }).fill(text);
}
