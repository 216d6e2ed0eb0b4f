import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, IconButton } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import { usePlayerState } from '@/hooks/use-listening';
import { findAdjacentPageStart } from '@/lib/features/listening/navigation';
import { isActive } from '@/lib/features/listening/player-state';
import type { ReadableBook } from '@/lib/features/listening/readable-book';
import type { Sentence } from '@/lib/text/book-sentences';
import { SPACING } from '@/lib/theme';

import { PlayButton } from './PlayButton';
import { PlayerNotice } from './PlayerNotice';
import { PositionSlider } from './PositionSlider';
import { SpeedSheet } from './SpeedSheet';
import { useVoiceOptions } from './use-voice-options';
import { VoiceSheet } from './VoiceSheet';

export function PlayerPanel({ book, sentence }: { book: ReadableBook; sentence: Sentence }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { player } = useServices();
  const isPlaying = usePlayerState((state) => isActive(state.status));
  const rate = usePlayerState((state) => state.rate);
  const voiceId = usePlayerState((state) => state.voiceChoice?.voice.id);
  const voiceName = useVoiceOptions(book.language, voiceId)?.find(({ voice }) => voice.id === voiceId)?.name;
  const [openSheet, setOpenSheet] = useState<'voice' | 'speed' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View style={styles.panel}>
      <View style={styles.notice}>
        <PlayerNotice language={book.language} />
      </View>
      <PositionSlider book={book} sentence={sentence} />
      <View style={styles.controls}>
        <IconButton
          icon="page-first"
          iconSize={26}
          color="textSecondary"
          label={t('listen.previousPage')}
          onPress={() => player.skipPage(-1)}
        />
        <IconButton
          icon="rewind"
          iconSize={32}
          label={t('listen.previousSentence')}
          onPress={() => player.skipSentence(-1)}
        />
        <PlayButton size={64} isPlaying={isPlaying} onPlay={player.play} onPause={player.pause} />
        <IconButton
          icon="fast-forward"
          iconSize={32}
          label={t('listen.nextSentence')}
          onPress={() => player.skipSentence(1)}
        />
        <IconButton
          icon="page-last"
          iconSize={26}
          color="textSecondary"
          label={t('listen.nextPage')}
          disabled={!findAdjacentPageStart(book, sentence, 1)}
          onPress={() => player.skipPage(1)}
        />
      </View>
      <View style={styles.chips}>
        <Chip
          icon="account-voice"
          label={voiceName ? t('listen.voiceWithName', { name: voiceName }) : t('listen.voice')}
          onPress={() => setOpenSheet('voice')}
          style={styles.chip}
        />
        <Chip
          icon="speedometer"
          label={t('listen.speedWithValue', { rate })}
          onPress={() => setOpenSheet('speed')}
          style={styles.chip}
        />
      </View>
      <VoiceSheet
        isOpen={openSheet === 'voice'}
        onClose={closeSheet}
        language={book.language}
        rate={rate}
        voiceId={voiceId}
        onChange={player.setVoice}
      />
      <SpeedSheet
        isOpen={openSheet === 'speed'}
        onClose={closeSheet}
        subtitle={t('listen.speedForThisBook')}
        rate={rate}
        onChange={player.setRate}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.screen,
  },
  notice: { paddingTop: SPACING.xs },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  chips: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
  chip: { flex: 1 },
}));
