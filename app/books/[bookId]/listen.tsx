import { useLocalSearchParams } from 'expo-router';

import { ListenScreen } from '@/components/player/ListenScreen';

export default function ListenRoute() {
  const { bookId, pageId, charOffset } = useLocalSearchParams<{
    bookId: string;
    pageId?: string;
    charOffset?: string;
  }>();
  return <ListenScreen bookId={bookId} pageId={pageId} charOffset={Number(charOffset) || 0} />;
}
