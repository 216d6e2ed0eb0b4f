import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsAppActive } from './use-is-app-active';

const SAVE_DELAY_MS = 600;

/**
 * Holds text that is being edited. It saves after a pause in typing, when the app leaves the foreground,
 * and on unmount. `save` resolves to whether it succeeded, and so does the returned `flush`.
 */
export function useTextDraft(initialText: string, save: (text: string) => Promise<boolean>) {
  const [text, setText] = useState(initialText);
  const lastWriteRef = useRef({ text: initialText, succeeded: Promise.resolve(true) });
  const isAppActive = useIsAppActive();

  async function flush(): Promise<boolean> {
    const lastWrite = lastWriteRef.current;
    if (text === lastWrite.text && (await lastWrite.succeeded)) return true;
    const succeeded = save(text);
    lastWriteRef.current = { text, succeeded };
    return succeeded;
  }

  const flushLatest = useEffectEvent(() => void flush());
  useEffect(() => {
    if (!isAppActive) return flushLatest();
    const timer = setTimeout(flushLatest, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, isAppActive]);
  useEffect(() => () => flushLatest(), []);

  return { text, setText, flush };
}
