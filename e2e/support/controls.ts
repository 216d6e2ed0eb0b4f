/** A string `name` must match exactly. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

/** Opens the menu behind the button `buttonName`, and chooses `itemName`. */
export async function chooseFromMenu(page, buttonName, itemName) {
  await pressButton(page, buttonName);
  await page.getByRole('menuitem', { name: itemName }).click();
}

/** Presses on the centre of `locator` and moves by `offset`. The caller releases the mouse. */
export async function startDrag(page, locator, offset) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 6 });
}

/** Presses the button `buttonName` and answers the browser's file chooser with `files`. */
export async function chooseFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(files);
}

export function createFile(name, bytes) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}
