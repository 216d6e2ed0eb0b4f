import { AppError } from '@/lib/errors';
import type { OperationName, OperationResult, VisionOperations } from '@/lib/vision/engine';

/** One vision engine on its own thread. Operations run one at a time, in call order. */
export interface VisionRuntime {
  run<Name extends OperationName>(
    name: Name,
    ...operationArguments: Parameters<VisionOperations[Name]>
  ): Promise<ReturnType<VisionOperations[Name]>>;
}

/** Builds a VisionRuntime on `execute`, which forwards a call to `VisionEngine.execute` on another thread. */
export function createVisionRuntime(
  execute: (name: OperationName, operationArguments: unknown[]) => Promise<OperationResult>,
): VisionRuntime {
  return {
    async run(name, ...operationArguments) {
      const result = await execute(name, operationArguments);
      if (result.status === 'failed') throw new AppError(result.code, `${name}: ${result.message}`);
      return result.value as ReturnType<VisionOperations[typeof name]>;
    },
  };
}
