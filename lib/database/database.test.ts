import { openNodeSqlDriver } from '@/dev/node/sql-driver';

import { openDatabase } from './database';
import { listenPositions, settings } from './schema';

const insertSettings = (queries) => queries.insert(settings).values({ id: 1, ocrLanguage: 'en' });

it('rolls back a write that rejects', async () => {
  const database = await openDatabase(await openNodeSqlDriver());

  const write = database.write(async (queries) => {
    await insertSettings(queries);
    throw new Error('Interrupted');
  });

  await expect(write).rejects.toThrow('Interrupted');
  expect(await database.read((queries) => queries.select().from(settings))).toEqual([]);
});

it('reports the changed tables after a commit', async () => {
  const database = await openDatabase(await openNodeSqlDriver());
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(insertSettings);

  expect(listener.mock.calls).toEqual([[new Set(['settings'])]]);
});

it('enforces foreign keys', async () => {
  const database = await openDatabase(await openNodeSqlDriver());
  const position = { bookId: 'missing', pageId: 'missing', charOffset: 0, rate: 1, updatedAt: new Date() };

  await expect(
    database.write((queries) => queries.insert(listenPositions).values(position)),
  ).rejects.toMatchObject({
    cause: { message: 'FOREIGN KEY constraint failed' },
  });
});

it('refuses a library from a newer version', async () => {
  const driver = await openNodeSqlDriver();
  await driver.execute('PRAGMA user_version = 999');

  await expect(openDatabase(driver)).rejects.toMatchObject({ code: 'libraryTooNew' });
});
