import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ScanSession } from '@/lib/features/scanning/scan-session';
import type { ScanState } from '@/lib/features/scanning/scan-state';

export const ScanSessionContext = createContext<ScanSession | null>(null);

export function useScanSession(): ScanSession {
  const session = use(ScanSessionContext);
  if (!session) throw new Error('useScanSession requires ScanSessionContext');
  return session;
}

/** Re-renders only when the result of `selector` changes. The state itself changes on every frame. */
export function useScanState<Selection>(selector: (state: ScanState) => Selection): Selection {
  return useStore(useScanSession().store, selector);
}
