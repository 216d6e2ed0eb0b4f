import { useKeepAwake } from 'expo-keep-awake';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';
import { useRemainingPageCount } from '@/hooks/use-remaining-work';

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A locked phone suspends the app, so the screen stays on while the queue, an import or an export works. */
export function KeepAwakeDuringWork() {
  const remainingPageCount = useRemainingPageCount();
  const isExporting = useStore(useServices().exporter.store, ({ progress }) => progress !== null);
  return remainingPageCount > 0 || isExporting ? <WakeLock /> : null;
}
