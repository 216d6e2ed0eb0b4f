import { readFileSync } from 'node:fs';

import { chooseFiles, createFile, pressButton } from './support/controls';
import { choosePdf, startPdfImport } from './support/import';
import { expect, test } from './support/test';

const readImage = (name) => readFileSync(`dev/fixtures/images/${name}`);

test('an imported PDF can be read in the Reflow view', async ({ page }) => {
  const lines = [
    'The ferry came into the harbour at ten past six, and the',
    'keeper walked down to meet it with a lantern.',
  ];
  await page.goto('/import');
  await choosePdf(page, 'Café #1 100%.PDF', { pages: [{ lines }] });
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Café #1 100%');

  await pressButton(page, 'Import 1 page');
  await pressButton(page, /^Reflow view/);

  await expect(page.getByText(lines.join(' '))).toBeVisible();
});

test('a bad image is named and the others are imported', async ({ page }) => {
  await page.goto('/import?scenario=import-slow');
  await chooseFiles(page, /^Choose photos/, [
    createFile('one.HEIC', readImage('opaque.heic')),
    createFile('two.jpg', 'not an image'),
    createFile('three.png', readImage('transparent.png')),
  ]);
  await expect(page.getByRole('alert')).toContainText('two.jpg');

  await pressButton(page, 'Import 2 pages');

  await expect(page.getByText('Import complete')).toBeVisible();
  await expect(page.getByText('2 pages', { exact: true }).last()).toBeVisible();
});

test('photos of facing pages are split and added to a chosen book', async ({ page }) => {
  await page.goto('/import?scenario=import-slow,demo-spread');
  await chooseFiles(page, /^Choose photos/, createFile('spread.jpg', readImage('baseline.jpg')));

  await pressButton(page, /^Save to/);
  await page.getByRole('radio', { name: 'The Harbour Light' }).click();
  await page.getByRole('switch', { name: 'Two pages per photo' }).click();
  await pressButton(page, 'Import 2 pages');

  await expect(page.getByText('4 pages', { exact: true }).last()).toBeVisible();
});

test('a cancelled import says how far it got, and resumes from the book', async ({ page }) => {
  await startPdfImport(page, 'import-long-pdf,import-slow');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Open book');
  await expect(page).toHaveURL(/books/);
  await expect(page.getByText(/Import stopped at \d+ of 24 pages/)).toBeVisible();

  await pressButton(page, 'Resume');

  await expect(page.getByText(/Importing: \d+ of 24 pages added/)).toBeVisible();
});

test('leaving the review asks first', async ({ page }) => {
  await page.goto('/?scenario=import-short-pdf');
  await pressButton(page, 'Import');
  await pressButton(page, /^Choose a PDF/);
  await expect(page.getByText('Import 4 pages')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByText('No books yet')).toBeVisible();
});
