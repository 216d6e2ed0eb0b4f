import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/services';
import { renderUntrimmedPreview, type PagePreview } from '@/lib/features/processing/page-preview';
import { discardFiles } from '@/lib/features/storage/file-cleanup';
import type { PageGeometry } from '@/lib/vision/geometry/types';

export function useUntrimmedPreview(
  rawImagePath: string,
  geometry: PageGeometry,
): UseQueryResult<PagePreview> {
  const services = useServices();
  const query = useQuery({
    queryKey: ['untrimmedPreview', rawImagePath, geometry],
    queryFn: () => renderUntrimmedPreview(services, rawImagePath, geometry),
    staleTime: Infinity,
    // The file is deleted as soon as it is no longer shown.
    gcTime: 0,
  });
  const path = query.data?.path;
  useEffect(() => {
    if (path) return () => void discardFiles(services.fileStore, [path]);
  }, [services, path]);
  return query;
}
