import { toAppError, type AppErrorCode } from '../errors';
import { createOcrOperations } from '../ocr/ocr-operations';
import { createDetectionOperations } from './detection/detection-operations';
import { createImageOperations } from './images/image-operations';
import { createImageRegistry } from './images/image-registry';
import type { SkiaApi } from './images/skia';
import { createLiveOperations } from './live/live-operations';
import { createPageOperations } from './page-operations';

export type VisionOperations = ReturnType<typeof createImageOperations> &
  ReturnType<typeof createDetectionOperations> &
  ReturnType<typeof createPageOperations> &
  ReturnType<typeof createLiveOperations> &
  ReturnType<typeof createOcrOperations>;

export type OperationName = keyof VisionOperations;

/** A thrown error loses its `code` at a thread boundary, so failures are returned as values. */
export type OperationResult =
  { status: 'succeeded'; value: unknown } | { status: 'failed'; code: AppErrorCode; message: string };

/** All synchronous pixel work. Arguments and results are plain data and typed arrays. */
export interface VisionEngine {
  execute(name: OperationName, operationArguments: unknown[]): OperationResult;
}

export function createVisionEngine(skia: SkiaApi): VisionEngine {
  const context = { skia, images: createImageRegistry() };
  const operations: VisionOperations = {
    ...createImageOperations(context),
    ...createDetectionOperations(context),
    ...createPageOperations(context),
    ...createLiveOperations(context),
    ...createOcrOperations(context),
  };
  return {
    execute(name, operationArguments) {
      try {
        return { status: 'succeeded', value: Reflect.apply(operations[name], undefined, operationArguments) };
      } catch (error) {
        const { code, message } = toAppError(error, 'processingFailed');
        return { status: 'failed', code, message };
      }
    },
  };
}
