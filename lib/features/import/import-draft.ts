import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { toAppError, type AppError } from '@/lib/errors';
import type { PickedFile } from '@/lib/platform/file-picker';

import type { CoreServices } from '../core-services';
import { discardFiles } from '../storage/file-cleanup';
import { discardPickedFile, stageFile, type SourceKind, type StagedFile } from './staging';

export interface RefusedFile {
  name: string;
  error: AppError;
}

export interface ImportDraftState {
  /** In page order. */
  files: StagedFile[];
  /** Picked files that are still to be checked. The first is being checked now. */
  uncheckedFiles: PickedFile[];
  /** The files of the latest pick that cannot be imported. */
  refusedFiles: RefusedFile[];
}

const EMPTY_DRAFT: ImportDraftState = { files: [], uncheckedFiles: [], refusedFiles: [] };

/** The files that the user has chosen and not yet imported. */
export function createImportDraft(services: CoreServices) {
  const store = createStore(() => EMPTY_DRAFT);
  // One file at a time keeps the picked order, and only one decoded photo in memory.
  const mutex = new Mutex();
  const isStillChosen = (pickedFile: PickedFile) => store.getState().uncheckedFiles.includes(pickedFile);
  const discardStagedFiles = (files: StagedFile[]) =>
    discardFiles(
      services.fileStore,
      files.map(({ path }) => path),
    );

  function finishCheck(pickedFile: PickedFile, change: Partial<ImportDraftState>): void {
    store.setState(({ uncheckedFiles }) => ({
      ...change,
      uncheckedFiles: uncheckedFiles.filter((file) => file !== pickedFile),
    }));
  }

  async function checkFile(kind: SourceKind, pickedFile: PickedFile): Promise<void> {
    try {
      if (!isStillChosen(pickedFile)) return await discardPickedFile(services, pickedFile);
      const file = await stageFile(services, kind, pickedFile);
      if (isStillChosen(pickedFile)) finishCheck(pickedFile, { files: [...store.getState().files, file] });
      else await discardStagedFiles([file]);
    } catch (error) {
      if (!isStillChosen(pickedFile)) return;
      const refusedFile = { name: pickedFile.name, error: toAppError(error) };
      finishCheck(pickedFile, { refusedFiles: [...store.getState().refusedFiles, refusedFile] });
    }
  }

  return {
    store,

    /** Resolves when each of `pickedFiles` is accepted or refused. */
    async addFiles(kind: SourceKind, pickedFiles: PickedFile[]): Promise<void> {
      if (pickedFiles.length === 0) return;
      store.setState(({ uncheckedFiles, refusedFiles }) => ({
        uncheckedFiles: [...uncheckedFiles, ...pickedFiles],
        refusedFiles: uncheckedFiles.length > 0 ? refusedFiles : [],
      }));
      await Promise.all(pickedFiles.map((file) => mutex.runExclusive(() => checkFile(kind, file))));
    },

    moveFile(file: StagedFile, offset: -1 | 1): void {
      const { files } = store.getState();
      const otherFiles = files.filter((otherFile) => otherFile !== file);
      otherFiles.splice(Math.max(0, files.indexOf(file) + offset), 0, file);
      store.setState({ files: otherFiles });
    },

    removeFile(file: StagedFile): Promise<void> {
      store.setState(({ files }) => ({ files: files.filter((otherFile) => otherFile !== file) }));
      return discardStagedFiles([file]);
    },

    dismissRefusals(dismissedFiles: RefusedFile[]): void {
      store.setState(({ refusedFiles }) => ({
        refusedFiles: refusedFiles.filter((file) => !dismissedFiles.includes(file)),
      }));
    },

    /** Empties the draft and deletes the files that no import has taken over. */
    clear(): Promise<void> {
      const { files } = store.getState();
      store.setState(EMPTY_DRAFT);
      return discardStagedFiles(files);
    },
  };
}
