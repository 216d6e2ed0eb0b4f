import { createImporterFixture } from '@/dev/testing/importer-fixture';

import { collectReadyPages } from './page-readiness';

it('waits for the pages that a running import has yet to add', async () => {
  const { services, start, blockRendering } = await createImporterFixture({ pageCount: 6 });
  const { reached, release } = blockRendering(2);
  const { bookId } = await start();
  await reached;
  await services.pageQueue.waitUntilIdle();

  const { readyPages } = await collectReadyPages(
    services.database,
    { bookId, pageIds: null, unreadyPages: 'wait' },
    { reportProgress: async () => release() },
  );

  expect(readyPages).toHaveLength(6);
});
