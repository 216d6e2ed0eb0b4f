import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionBar,
  AppMark,
  Button,
  EmptyState,
  Header,
  IconButton,
  QueryFallback,
  Screen,
} from '@/components/ui';
import { useBooks, useSettings } from '@/hooks/use-library-data';
import { SPACING } from '@/lib/theme';

import { BookList } from './BookList';
import { ScanIllustration } from './ScanIllustration';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

function LibraryHeader() {
  const { t } = useTranslation();
  return (
    <Header
      title={t('common.appName')}
      subtitle={t('library.tagline')}
      leading={
        <View style={styles.mark}>
          <AppMark size={36} />
        </View>
      }
      actions={
        <IconButton
          icon="cog-outline"
          label={t('library.settings')}
          onPress={() => router.push('/settings')}
        />
      }
    />
  );
}

function AddBookButtons({ isStretched }: { isStretched: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        isStretched={isStretched}
        icon="camera-outline"
        label={t('library.newScan')}
        onPress={() => router.push('/new-book')}
      />
      <Button
        isStretched={isStretched}
        variant="bordered"
        icon="tray-arrow-down"
        label={t('library.import')}
        onPress={() => router.push('/import')}
      />
    </>
  );
}

export function LibraryScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const sort = useSettings().data?.librarySort ?? 'updated';
  const booksQuery = useBooks(sort);
  const { data: books } = booksQuery;
  const query = searchText.trim();

  if (!books) {
    return (
      <Screen header={<LibraryHeader />}>
        <QueryFallback queries={[booksQuery]} errorTitle={t('library.loadFailed')} />
      </Screen>
    );
  }
  if (books.length === 0) {
    return (
      <Screen header={<LibraryHeader />}>
        <EmptyState
          icon={<ScanIllustration />}
          title={t('library.emptyTitle')}
          message={t('library.emptyMessage')}
        >
          <AddBookButtons isStretched={false} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={<LibraryHeader />}
      footer={
        query === '' && (
          <ActionBar>
            <AddBookButtons isStretched />
          </ActionBar>
        )
      }
    >
      <SearchField value={searchText} onChange={setSearchText} />
      {query === '' ? <BookList books={books} sort={sort} /> : <SearchResults query={query} books={books} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ mark: { marginLeft: SPACING.lg - 6 } });
