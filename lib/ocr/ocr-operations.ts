import type { EngineContext } from '../vision/engine-context';

export function createOcrOperations(_context: EngineContext) {
  return {};
}
