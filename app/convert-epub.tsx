import { useLocalSearchParams } from 'expo-router';

import { BookEpubConversion } from '@/components/export/BookEpubConversion';
import { EpubConversion } from '@/components/export/EpubConversion';

export default function ConvertEpubRoute() {
  const { bookId } = useLocalSearchParams<{ bookId?: string }>();
  return bookId ? <BookEpubConversion bookId={bookId} /> : <EpubConversion />;
}
