import { router } from 'expo-router';

import { Button, EmptyState, Screen } from '@/components/ui';

export default function LibraryRoute() {
  return (
    <Screen>
      <EmptyState icon="bookshelf" title="No books yet">
        <Button label="New scan" onPress={() => router.push('/new-book')} />
        <Button label="Import" variant="bordered" onPress={() => router.push('/import')} />
      </EmptyState>
    </Screen>
  );
}
