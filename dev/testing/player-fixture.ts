import { saveCorrectedText } from '@/lib/features/books/page-changes';
import { createPlayer } from '@/lib/features/listening/player';

import { createFakeSpeechSynthesizer } from '../fakes/speech-synthesizer';
import { createLibraryFixture } from './library-fixture';

/** Returns a book with one page for each of `pageTexts`, and a player on a fake engine. */
export async function createPlayerFixture(pageTexts) {
  const library = await createLibraryFixture();
  const { services, bookId } = library;
  const pageIds = [];
  for (const text of pageTexts) {
    services.textRecognizer.text = text;
    pageIds.push(...(await library.addSpread({ sides: ['single'] })));
    await services.pageQueue.waitUntilIdle();
  }

  /** Lets the database and the player finish their pending work. */
  async function flush() {
    for (let round = 0; round < 2; round++) {
      await services.database.read(async () => undefined);
      await new Promise((resolve) => setImmediate(resolve));
    }
  }

  /** Creates a player and an engine, as each launch of the app does. */
  function launch() {
    const speech = createFakeSpeechSynthesizer();
    const player = createPlayer({ ...services, speech });
    return {
      speech,
      player,
      getState: player.store.getState,
      getActiveTexts: () => [...speech.activeUtterances].map(({ text }) => text),
      async open(position) {
        await player.open(bookId, position);
        await flush();
      },
      async finishUtterance(count = 1) {
        for (let index = 0; index < count; index++) {
          speech.utterances.at(-1).finish();
          await flush();
        }
      },
    };
  }

  async function editPage(pageIndex, text) {
    await saveCorrectedText(services, pageIds[pageIndex], text);
    await flush();
  }

  return { ...library, ...launch(), pageIds, launch, flush, editPage };
}
