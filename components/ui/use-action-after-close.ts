import { useRef } from 'react';

/** Defers an overlay's chosen action until the overlay is gone. Pass `runPendingAction` as its `onClosed`. */
export function useActionAfterClose(onClose: () => void) {
  const pendingActionRef = useRef<(() => void) | null>(null);
  return {
    closeThenRun(action: () => void): void {
      pendingActionRef.current = action;
      onClose();
    },
    runPendingAction(): void {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      action?.();
    },
  };
}
