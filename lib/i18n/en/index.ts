import { bookStrings } from './book';
import { commonStrings } from './common';
import { errorStrings } from './errors';
import { exportStrings } from './export';
import { importStrings } from './import';
import { libraryStrings } from './library';
import { listenStrings } from './listen';
import { scannerStrings } from './scanner';
import { settingsStrings } from './settings';
import { viewerStrings } from './viewer';

export const englishStrings = {
  errors: errorStrings,
  book: bookStrings,
  common: commonStrings,
  export: exportStrings,
  import: importStrings,
  library: libraryStrings,
  listen: listenStrings,
  scanner: scannerStrings,
  settings: settingsStrings,
  viewer: viewerStrings,
} as const;
