import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';
import { findLatestListeningProgress } from '@/lib/features/listening/listen-positions';
import type { PlayerState } from '@/lib/features/listening/player-state';
import { findReadableBook } from '@/lib/features/listening/readable-book';
import { loadVoices } from '@/lib/features/listening/voices';

import { useDatabaseQuery } from './use-database-query';

export function usePlayerState<Value>(select: (state: PlayerState) => Value): Value {
  return useStore(useServices().player.store, select);
}

/** The phone's voices. Each mount requests them again, since the user can install more. */
export function useVoices() {
  const { speech } = useServices();
  return useQuery({ queryKey: ['voices'], queryFn: () => loadVoices(speech) });
}

/** `data` is null when the book does not exist. */
export const useReadableBook = (bookId: string) =>
  useDatabaseQuery({
    key: ['readableBook', bookId],
    tables: ['books', 'pages'],
    read: (queries) => findReadableBook(queries, bookId),
  });

/** `data` is null when no book is partly listened to. */
export const useLatestListeningProgress = () =>
  useDatabaseQuery({
    key: ['latestListeningProgress'],
    tables: ['listen_positions', 'books', 'pages'],
    read: findLatestListeningProgress,
  });
