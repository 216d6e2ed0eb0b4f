const CHANGING_SQL = /^(BEGIN|COMMIT|insert|update|delete)/;
const CHANGING_FILE_METHODS = ['importFile', 'move', 'delete'];

/**
 * Numbers every file and database change made through the returned adapters, once `arm` has been called.
 * At `faultStep`, the mode `failure` rejects that one change, and `kill` lets no call finish from then on.
 * A faulted write leaves half of its bytes behind.
 */
export function createFaultInjector({ sqlDriver, fileStore }, { mode, faultStep }) {
  let stepCount = null;
  let isKilled = false;
  let reportKill;
  const killed = new Promise((resolve) => (reportKill = resolve));
  const pendingCalls = new Set();

  function trackCall(call) {
    const untrack = () => pendingCalls.delete(call);
    pendingCalls.add(call);
    call.then(untrack, untrack);
    return call;
  }

  async function runStep(isChange, action, partialAction = async () => {}) {
    if (isKilled) return new Promise(() => {});
    if (!isChange || stepCount === null || stepCount++ !== faultStep) return trackCall(action());
    isKilled = mode === 'kill';
    await trackCall(partialAction());
    if (!isKilled) throw new Error(`Injected failure at faultStep=${faultStep}`);
    await Promise.allSettled(pendingCalls);
    reportKill();
    return new Promise(() => {});
  }

  const runWrite = (write, bytes) =>
    runStep(
      true,
      () => write(bytes),
      () => write(bytes.slice(0, bytes.length / 2)),
    );
  const guardMethods = (methodNames) =>
    Object.fromEntries(
      methodNames.map((name) => [
        name,
        (...callArguments) => runStep(true, () => fileStore[name](...callArguments)),
      ]),
    );

  return {
    killed,
    arm: () => (stepCount = 0),
    hasFaulted: () => stepCount > faultStep,
    adapters: {
      sqlDriver: {
        execute: (sql) => runStep(CHANGING_SQL.test(sql), () => sqlDriver.execute(sql)),
        query: (sql, parameters) => runStep(CHANGING_SQL.test(sql), () => sqlDriver.query(sql, parameters)),
      },
      fileStore: {
        ...fileStore,
        ...guardMethods(CHANGING_FILE_METHODS),
        write: (path, bytes) => runWrite((content) => fileStore.write(path, content), bytes),
        async openWriter(path) {
          const writer = await runStep(true, () => fileStore.openWriter(path));
          void killed.then(() => writer.close());
          return {
            write: (bytes) => runWrite(writer.write, bytes),
            close: () => runStep(false, writer.close),
          };
        },
      },
    },
  };
}
