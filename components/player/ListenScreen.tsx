import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoTextState } from '@/components/reflow/NoTextState';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  LoadingState,
  MissingContentScreen,
  Screen,
} from '@/components/ui';
import { useServices } from '@/context/services';
import { usePlayerState } from '@/hooks/use-listening';
import { isActive } from '@/lib/features/listening/player-state';

import { PlayerPanel } from './PlayerPanel';
import { SpokenPage } from './SpokenPage';
import { SpokenText } from './SpokenText';

interface ListenScreenProps {
  bookId: string;
  /** Without it, the book resumes from its saved position. */
  pageId?: string;
  charOffset: number;
}

export function ListenScreen({ bookId, pageId, charOffset }: ListenScreenProps) {
  const { t } = useTranslation();
  const { player } = useServices();
  const status = usePlayerState((state) => (state.bookId === bookId ? state.status : 'loading'));
  const book = usePlayerState((state) => (state.bookId === bookId ? state.book : null));
  const sentence = usePlayerState((state) => state.sentence);
  const loadError = usePlayerState((state) => state.loadError);
  const [showsPage, setShowsPage] = useState(false);

  const openBook = useCallback(
    () => void player.open(bookId, pageId ? { pageId, charOffset } : undefined),
    [player, bookId, pageId, charOffset],
  );

  useFocusEffect(
    useCallback(() => {
      openBook();
      // A book that has started goes on playing behind other screens.
      return () => {
        const state = player.store.getState();
        if (state.bookId === bookId && !(isActive(state.status) && state.sentence)) player.close();
      };
    }, [player, bookId, openBook]),
  );

  if (status === 'missing') return <MissingContentScreen title={t('errors.bookNotFound')} />;

  function renderContent() {
    if (status === 'loadFailed') return <ErrorState error={loadError} onRetry={openBook} />;
    if (!book) return <LoadingState />;
    if (!sentence) return <NoTextState book={book} />;
    if (status === 'finished') {
      return (
        <EmptyState
          icon="book-check-outline"
          tone="listening"
          title={t('listen.finishedTitle')}
          message={book.title}
        >
          <Button label={t('listen.listenAgain')} icon="replay" variant="listening" onPress={player.play} />
          <Button label={t('common.goToLibrary')} variant="bordered" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      );
    }
    return (
      <>
        {showsPage ? (
          <SpokenPage book={book} sentence={sentence} />
        ) : (
          <SpokenText book={book} sentence={sentence} />
        )}
        <PlayerPanel book={book} sentence={sentence} />
      </>
    );
  }

  const viewToggle = book && sentence && status !== 'finished' && (
    <IconButton
      icon={showsPage ? 'text-long' : 'file-eye-outline'}
      label={t(showsPage ? 'listen.showText' : 'listen.showPage')}
      onPress={() => setShowsPage(!showsPage)}
    />
  );
  const header = (
    <Header
      title={book?.title ?? t('listen.title')}
      subtitle={book ? t('listen.title') : undefined}
      icon="headphones"
      tone="listening"
      actions={viewToggle}
    />
  );
  return <Screen header={header}>{renderContent()}</Screen>;
}
