import type { EngineContext } from './engine-context';

export function createPageOperations(_context: EngineContext) {
  return {};
}
