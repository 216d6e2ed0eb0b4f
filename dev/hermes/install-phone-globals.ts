// Import this first in an entry. It adds what the phone's Hermes has and the benchmark's older VM lacks.
Object.assign(globalThis, { Intl: globalThis.Intl ?? {} });

// eslint-disable-next-line no-extend-native
Array.prototype.at ??= function (this: unknown[], index: number) {
  return this[index < 0 ? this.length + index : index];
};

// eslint-disable-next-line no-extend-native
Array.prototype.findLast ??= function (this: unknown[], predicate: Parameters<unknown[]['find']>[0]) {
  return [...this].reverse().find(predicate);
};
