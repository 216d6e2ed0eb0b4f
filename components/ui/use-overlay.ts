import { useCallback, useState } from 'react';

/**
 * Tracks which one of a screen's overlays is open, and for which `subject`.
 * `subject` outlives the closing, so that the overlay keeps its content during the exit animation.
 */
export function useOverlay<Name extends string, Subject = void>() {
  const [openName, setOpenName] = useState<Name | null>(null);
  const [subject, setSubject] = useState<Subject>();
  const open = useCallback((name: Name, nextSubject: Subject) => {
    setSubject(nextSubject);
    setOpenName(name);
  }, []);
  const getProps = (name: Name) => ({ isOpen: openName === name, onClose: () => setOpenName(null) });
  return { subject, open, getProps };
}

export type OverlayState<Name extends string, Subject = void> = ReturnType<typeof useOverlay<Name, Subject>>;
