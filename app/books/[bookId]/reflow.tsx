import { useLocalSearchParams } from 'expo-router';

import { ReflowScreen } from '@/components/reflow/ReflowScreen';

export default function ReflowRoute() {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  return <ReflowScreen bookId={bookId} />;
}
