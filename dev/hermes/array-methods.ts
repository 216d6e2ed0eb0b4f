// The phone's Hermes has these array methods, and the older VM that benchmarks run in does not.
/* eslint-disable no-extend-native */
type Predicate = (value: unknown, index: number, array: unknown[]) => unknown;

Array.prototype.at ??= function (this: unknown[], index: number) {
  return this[index < 0 ? this.length + index : index];
};

Array.prototype.findLastIndex ??= function (this: unknown[], predicate: Predicate) {
  let index = this.length - 1;
  while (index >= 0 && !predicate(this[index], index, this)) index--;
  return index;
};

Array.prototype.findLast ??= function (this: unknown[], predicate: Predicate) {
  return this[this.findLastIndex(predicate)];
};
