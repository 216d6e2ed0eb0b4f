import { createNodeAdapters } from '@/dev/node/adapters';
import { createPickedFile, readFixture } from '@/dev/testing/import-fixture';
import { createDeferred, createTestDirectory } from '@/dev/testing/library-fixture';

import { createImportDraft } from './import-draft';

const pickImage = (name) => createPickedFile(name, readFixture('images/baseline.jpg'));
const pickDamagedImage = (name) => createPickedFile(name, Buffer.from('not an image'));
const listNames = (files) => files.map(({ name }) => name);

let services;
let draft;
beforeEach(async () => {
  services = await createNodeAdapters(createTestDirectory());
  draft = createImportDraft(services);
});

it('names a bad image and keeps the others in the order picked', async () => {
  await draft.addFiles('image', [pickImage('c.jpg'), pickDamagedImage('bad.jpg'), pickImage('a.jpg')]);

  expect(draft.store.getState()).toMatchObject({
    files: [{ name: 'c.jpg' }, { name: 'a.jpg' }],
    uncheckedFiles: [],
    refusedFiles: [{ name: 'bad.jpg', error: { code: 'imageUnreadable' } }],
  });
});

it('drops the earlier refusals on the next pick', async () => {
  await draft.addFiles('image', [pickDamagedImage('bad.jpg')]);

  await draft.addFiles('image', [pickImage('a.jpg')]);

  expect(draft.store.getState().refusedFiles).toEqual([]);
});

it('moves a file', async () => {
  await draft.addFiles('image', ['a', 'b', 'c'].map(pickImage));

  draft.moveFile(draft.store.getState().files[2], -1);

  expect(listNames(draft.store.getState().files)).toEqual(['a', 'c', 'b']);
});

it('deletes a removed file', async () => {
  await draft.addFiles('image', [pickImage('a.jpg')]);

  await draft.removeFile(draft.store.getState().files[0]);

  expect(await services.fileStore.list('temporary')).toEqual([]);
});

it('leaves no file when it is cleared during a check', async () => {
  await draft.addFiles('image', [pickImage('a.jpg')]);
  const { convert } = services.imageConverter;
  const conversionStart = createDeferred();
  services.imageConverter.convert = (...convertArguments) => {
    conversionStart.resolve();
    return convert(...convertArguments);
  };
  const checking = draft.addFiles('image', ['b', 'c'].map(pickImage));
  await conversionStart.promise;

  await Promise.all([draft.clear(), checking]);

  expect(await services.fileStore.list('temporary')).toEqual([]);
});
