import { useLocalSearchParams } from 'expo-router';

import { CropScreen } from '@/components/crop/CropScreen';
import { DarkScreenTheme } from '@/components/ui';

export default function CropRoute() {
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  return (
    <DarkScreenTheme>
      <CropScreen pageId={pageId} />
    </DarkScreenTheme>
  );
}
