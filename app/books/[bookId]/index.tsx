import { useLocalSearchParams } from 'expo-router';

import { BookScreen } from '@/components/book/BookScreen';

export default function BookRoute() {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  return <BookScreen bookId={bookId} />;
}
