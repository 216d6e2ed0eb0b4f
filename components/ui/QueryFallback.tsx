import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryFallbackProps {
  queries: Pick<UseQueryResult, 'error' | 'refetch'>[];
  errorTitle?: string;
}

/** Renders in place of content whose `queries` have no data yet: the first error with a retry, or a spinner. */
export function QueryFallback({ queries, errorTitle }: QueryFallbackProps) {
  const failedQueries = queries.filter(({ error }) => error);
  if (failedQueries.length === 0) return <LoadingState />;
  const refetchQueries = () => failedQueries.forEach(({ refetch }) => void refetch());
  return <ErrorState title={errorTitle} error={failedQueries[0].error} onRetry={refetchQueries} />;
}
