import { useLocalSearchParams } from 'expo-router';

import { ScannerLoader, type ScannerParams } from '@/components/scanner/ScannerLoader';
import { DarkScreenTheme } from '@/components/ui';

export default function ScannerRoute() {
  const params = useLocalSearchParams<ScannerParams>();
  return (
    <DarkScreenTheme>
      <ScannerLoader {...params} />
    </DarkScreenTheme>
  );
}
