import { createNodeFileStore } from '@/dev/node/file-store';
import { createLibraryFixture, startTestServices } from '@/dev/testing/library-fixture';

it.each(['imports', 'exports'])(
  'starts no page queue when the start fails on listing %s',
  async (failingDirectory) => {
    const { services, directory, readPages } = await createLibraryFixture({ spreadCount: 1 });
    const { sqlDriver } = services;
    await sqlDriver.execute("UPDATE pages SET state = 'captured'");
    const fileStore = createNodeFileStore(directory);
    jest.spyOn(fileStore, 'list').mockImplementation(async (listedDirectory) => {
      if (listedDirectory === failingDirectory) throw new Error('EIO');
      return [];
    });

    await expect(startTestServices({ directory, adapters: { sqlDriver, fileStore } })).rejects.toThrow('EIO');
    await new Promise((resolve) => setImmediate(resolve));

    expect(await readPages()).toMatchObject([{ state: 'captured' }, { state: 'captured' }]);
  },
);
