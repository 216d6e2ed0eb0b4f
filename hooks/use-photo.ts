import { useImage, type ImageRef } from 'expo-image';
import { useState } from 'react';

import { useServices } from '@/context/services';
import { toAppError, type AppError } from '@/lib/errors';

/** Enough for the crop editor's magnifier, at a quarter of a full photo's memory. */
const MAX_DECODED_SIDE = 2048;

/** Decodes a raw photo once, for any number of image views. `photo` is null while it loads. */
export function usePhoto(rawImagePath: string): { photo: ImageRef | null; error: AppError | null } {
  const { fileStore } = useServices();
  const [error, setError] = useState<AppError | null>(null);
  const photo = useImage(fileStore.getUri(rawImagePath), {
    maxWidth: MAX_DECODED_SIDE,
    maxHeight: MAX_DECODED_SIDE,
    onError: (cause) => setError(toAppError(cause, 'imageUnreadable')),
  });
  return { photo, error };
}
