import { getButton } from './controls';

export const getPageCells = (page) => page.getByRole('button', { name: /^Page \d+/ });

/** Holds a page of the reorder grid until it lifts. The mouse button stays down. */
export async function liftPage(page, pageNumber) {
  await getButton(page, `Move page ${pageNumber}`).hover();
  await page.mouse.down();
  await page.getByTestId('dragged-page').waitFor();
}
