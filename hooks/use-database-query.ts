import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import type { Queries, TableName } from '@/lib/database/database';

interface DatabaseQuery<Result> {
  /** Must include every value that `read` depends on. */
  key: QueryKey;
  /** A committed change to one of these refetches the query. */
  tables: readonly TableName[];
  /** Must not resolve to undefined; use null. */
  read(queries: Queries): PromiseLike<Result>;
  enabled?: boolean;
  /** Keeps showing the last result while a new `key` loads. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<Result>(query: DatabaseQuery<Result>): UseQueryResult<Result> {
  const { database } = useServices();
  return useQuery({
    queryKey: query.key,
    queryFn: () => database.read(query.read),
    meta: { tables: query.tables },
    staleTime: Infinity,
    enabled: query.enabled,
    placeholderData: query.keepsPreviousData ? keepPreviousData : undefined,
  });
}
