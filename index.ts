import { registerApp } from '@/context/register-app';
import { startServices } from '@/lib/features/services';
import { createDeviceAdapters } from '@/lib/platform/device/adapters';

registerApp(async () => startServices(await createDeviceAdapters()));
