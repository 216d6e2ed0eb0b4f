// Hermes has no WebAssembly, so Skia's answers are recorded in Node and replayed there.
import type { SkiaApi } from '@/lib/vision/images/skia';

/** What one property read or method call on a Skia object gave: plain data, or another Skia object. */
export interface SkiaLogEntry {
  key: string;
  isCall: boolean;
  isSkiaObject: boolean;
  value?: unknown;
}

function isSkiaObject(value: unknown): value is object {
  const isObject = typeof value === 'object' && value !== null;
  return isObject && !ArrayBuffer.isView(value) && !Array.isArray(value) && value.constructor !== Object;
}

/** Returns a Skia that appends its answers to `log`. */
export function createRecordingSkia(skia: SkiaApi, log: SkiaLogEntry[]): SkiaApi {
  let isInsideSkia = false;

  function record(key: string, isCall: boolean, value: unknown): unknown {
    if (isSkiaObject(value)) {
      log.push({ key, isCall, isSkiaObject: true });
      return wrapObject(value);
    }
    // The caller may change a typed array in place, so the log keeps a copy.
    log.push({ key, isCall, isSkiaObject: false, value: structuredClone(value) });
    return value;
  }

  function callMethod(target: object, method: () => unknown, methodArguments: unknown[]): unknown {
    isInsideSkia = true;
    try {
      return Reflect.apply(method, target, methodArguments);
    } finally {
      isInsideSkia = false;
    }
  }

  function wrapObject<Target extends object>(object: Target): Target {
    return new Proxy(object, {
      get(target, key) {
        const value: unknown = Reflect.get(target, key);
        if (isInsideSkia || typeof key === 'symbol') return value;
        if (typeof value !== 'function') return record(key, false, value);
        return (...methodArguments: unknown[]) =>
          record(key, true, callMethod(target, value as () => unknown, methodArguments));
      },
    });
  }

  return wrapObject(skia);
}

/** Returns a Skia that gives the answers in `log`, in order. */
export function createReplayingSkia(log: SkiaLogEntry[]): SkiaApi {
  let position = 0;

  function replay(key: string): unknown {
    const entry = log[position++];
    if (entry?.key !== key)
      throw new Error(`Skia log entry ${position - 1} has key=${entry?.key}, not ${key}`);
    return entry.isSkiaObject ? stub : entry.value;
  }

  const stub = new Proxy(
    {},
    {
      get: (_target, key: string) =>
        log[position]?.key === key && !log[position].isCall ? replay(key) : () => replay(key),
    },
  );
  return stub as SkiaApi;
}
