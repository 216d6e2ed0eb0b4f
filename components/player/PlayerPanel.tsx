import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Icon, Text, Touchable, type IconName, type TouchableProps } from '@/components/ui';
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

function SkipButton({ icon, caption, ...props }: TouchableProps & { icon: IconName; caption: string }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.skipButton}>
      <Icon name={icon} size={28} />
      <Text preset="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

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
      <PlayerNotice language={book.language} />
      <PositionSlider book={book} sentence={sentence} />
      <View style={styles.controls}>
        <SkipButton
          icon="page-first"
          caption={t('listen.page')}
          label={t('listen.previousPage')}
          onPress={() => player.skipPage(-1)}
        />
        <SkipButton
          icon="rewind"
          caption={t('listen.sentence')}
          label={t('listen.previousSentence')}
          onPress={() => player.skipSentence(-1)}
        />
        <PlayButton size={64} isPlaying={isPlaying} onPlay={player.play} onPause={player.pause} />
        <SkipButton
          icon="fast-forward"
          caption={t('listen.sentence')}
          label={t('listen.nextSentence')}
          onPress={() => player.skipSentence(1)}
        />
        <SkipButton
          icon="page-last"
          caption={t('listen.page')}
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
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.screen,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
  skipButton: { flexGrow: 1, alignItems: 'center' },
  chips: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
  chip: { flex: 1 },
}));
