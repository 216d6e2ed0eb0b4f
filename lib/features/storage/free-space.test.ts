import { requireFreeSpace } from './free-space';

const createFileStore = (freeByteCount) => ({ getFreeByteCount: async () => freeByteCount });

it.each([
  [200_000_000, 'sufficient'],
  [199_999_999, 'low'],
  [50_000_000, 'low'],
])('reports %i free bytes as %s', async (freeByteCount, expectedLevel) => {
  expect(await requireFreeSpace(createFileStore(freeByteCount))).toBe(expectedLevel);
});

it('blocks under 50 MB', async () => {
  await expect(requireFreeSpace(createFileStore(49_999_999))).rejects.toMatchObject({ code: 'storageFull' });
});
