import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { getUsedByteCount } from '@/lib/features/storage/free-space';

/** Measures the app's files anew each time that a screen mounts it. */
export function useStorageUsage() {
  const { fileStore } = useServices();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: async () => ({
      usedByteCount: await getUsedByteCount(fileStore),
      freeByteCount: await fileStore.getFreeByteCount(),
    }),
    gcTime: 0,
  });
}
