import { registerApp } from '@/context/register-app';
import { startServices } from '@/lib/features/services';
import { createDeviceAdapters } from '@/lib/platform/device/adapters';
import type { PlatformAdapters } from '@/lib/platform/platform';

// A retry after a failed start reuses the adapters: worklet runtimes cannot be shut down.
let adapters: PlatformAdapters | undefined;

registerApp(async () => {
  adapters ??= await createDeviceAdapters();
  return startServices(adapters);
});
