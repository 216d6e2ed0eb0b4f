import { expect } from './test';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Opens the first page of the demo spread. */
export async function openFirstDemoPage(page, { scenario = 'demo-spread', query = '' } = {}) {
  await page.goto(`/books/demo/page?${new URLSearchParams({ scenario, query })}`);
  await expect(page.getByRole('heading', { name: 'Page 1 of 2' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeInViewport({ ratio: 1 });
}

/** Presses on the centre of `locator` and moves by `offset`. The caller releases the mouse. */
export async function startDrag(page, locator, offset) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 6 });
}

export async function replacePageText(page, text) {
  await getButton(page, 'Text').click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Page text' }).fill(text);
}
