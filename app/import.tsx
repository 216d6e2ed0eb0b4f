import { useLocalSearchParams } from 'expo-router';

import { ImportFlow } from '@/components/import/ImportFlow';

export default function ImportScreen() {
  const { bookId } = useLocalSearchParams<{ bookId?: string }>();
  return <ImportFlow bookId={bookId} />;
}
