import { useLocalSearchParams } from 'expo-router';

import { PageScreen, type PageScreenParams } from '@/components/page/PageScreen';

export default function PageRoute() {
  return <PageScreen {...useLocalSearchParams<PageScreenParams>()} />;
}
