import { getTitleFromFileName } from './file-title';

it.each([
  ['Moby Dick.pdf', 'Moby Dick'],
  ['SCAN.JPEG', 'SCAN'],
  ['Vol. 2.1', 'Vol. 2.1'],
  ['100% #1.notes.pdf', '100% #1.notes'],
  ['Cafe\u0301.pdf', 'Café'],
  [' two\n lines .pdf', 'two lines'],
  ['.pdf', 'Untitled'],
  [`${'📖'.repeat(130)}.pdf`, '📖'.repeat(120)],
])('titles %j as %j', (fileName, expectedTitle) => {
  expect(getTitleFromFileName(fileName, 'Untitled')).toBe(expectedTitle);
});
