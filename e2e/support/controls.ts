export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

/** Opens the menu behind the button `buttonName`, and chooses `itemName`. */
export async function chooseFromMenu(page, buttonName, itemName) {
  await pressButton(page, buttonName);
  await page.getByRole('menuitem', { name: itemName }).click();
}

/** Holds a page of the reorder grid until it lifts. The mouse button stays down. */
export async function liftPage(page, pageNumber) {
  await getButton(page, `Move page ${pageNumber}`).hover();
  await page.mouse.down();
  await page.getByTestId('dragged-page').waitFor();
}
