import { findNextProblemIndex, getPageStatus, isPageNumber } from './page-status';

const ready = { state: 'ready', ocrConfidence: 0.9, hasCorrection: false };
const uncertain = { ...ready, ocrConfidence: 0.49 };
const failed = { ...ready, state: 'failed' };

it.each([
  ['ready', ready],
  ['ready', { ...ready, ocrConfidence: 0.5 }],
  ['checkText', uncertain],
  ['ready', { ...uncertain, hasCorrection: true }],
  ['pending', { ...uncertain, state: 'captured' }],
  ['pending', { ...ready, state: 'processing' }],
  ['failed', failed],
])('getPageStatus gives %s for %j', (expectedStatus, page) => {
  expect(getPageStatus(page)).toBe(expectedStatus);
});

describe('findNextProblemIndex', () => {
  const pages = [ready, failed, ready, uncertain];

  it('finds the first problem after the current page', () => {
    expect(findNextProblemIndex(pages, 1)).toBe(3);
  });

  it('wraps around after the last problem', () => {
    expect(findNextProblemIndex(pages, 3)).toBe(1);
  });
});

describe('isPageNumber', () => {
  it.each(['1', '12', ' 7 '])('accepts %j for 12 pages', (text) => {
    expect(isPageNumber(text, 12)).toBe(true);
  });

  it.each(['', '0', '13', '-1', '1.5', '1e1', 'two'])('rejects %j for 12 pages', (text) => {
    expect(isPageNumber(text, 12)).toBe(false);
  });
});
