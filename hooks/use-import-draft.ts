import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';
import { createImportDraft } from '@/lib/features/import/import-draft';
import type { SourceKind } from '@/lib/features/import/staging';
import { getStorageLevel } from '@/lib/features/storage/free-space';

/** The Import screen's chosen files. They are deleted when the screen closes. */
export function useImportDraft() {
  const services = useServices();
  const [draft] = useState(() => createImportDraft(services));
  const state = useStore(draft.store);
  const isPickingRef = useRef(false);
  const storageQuery = useQuery({
    queryKey: ['importStorageLevel'],
    queryFn: () => getStorageLevel(services.fileStore),
    gcTime: 0,
  });

  useEffect(() => () => void draft.clear(), [draft]);

  async function openPicker(kind: SourceKind) {
    if (kind === 'image') return services.filePicker.pickImages();
    const pdf = await services.filePicker.pickPdf();
    return pdf ? [pdf] : [];
  }

  async function chooseFiles(kind: SourceKind): Promise<void> {
    // The system pickers reject a second request, which a double tap would make.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const pickedFiles = await openPicker(kind).finally(() => (isPickingRef.current = false));
    await draft.addFiles(kind, pickedFiles);
    await storageQuery.refetch();
  }

  return { ...draft, ...state, storageLevel: storageQuery.data ?? 'sufficient', chooseFiles };
}

export type ImportDraftBinding = ReturnType<typeof useImportDraft>;
