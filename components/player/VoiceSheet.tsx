import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  getLanguageName,
  Icon,
  IconButton,
  LoadingState,
  SettingsGroup,
  Sheet,
  Text,
  Touchable,
  type SheetVisibilityProps,
} from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import { usePlayerState } from '@/hooks/use-listening';
import { getPrimarySubtag } from '@/lib/ocr/languages';
import { applyOpacity, MIN_TOUCH_TARGET, SPACING } from '@/lib/theme';

import { useVoiceOptions, type VoiceOption } from './use-voice-options';

interface VoiceListProps {
  language: string;
  /** The rate of the samples. */
  rate: number;
  voiceId: string | undefined;
  onChange: (voiceId: string) => void;
}

function VoiceRow({ option, rate, voiceId, onChange }: VoiceListProps & { option: VoiceOption }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { player } = useServices();
  const { voice, name, description } = option;
  const isSampling = usePlayerState((state) => state.sampleVoice?.id === voice.id);
  const isSelected = voice.id === voiceId;
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <IconButton
        icon={isSampling ? 'stop' : 'play'}
        color={isSampling ? 'onFill' : 'listening'}
        label={isSampling ? t('listen.stopSample') : t('listen.playSample', { name })}
        onPress={() => (isSampling ? player.stopSample() : player.playSample(voice, rate))}
        style={[styles.sampleButton, isSampling && styles.activeSampleButton]}
      />
      <Touchable
        role="radio"
        label={name}
        accessibilityHint={description}
        aria-checked={isSelected}
        onPress={() => onChange(voice.id)}
        style={styles.choice}
      >
        <View style={styles.texts}>
          <Text preset={isSelected ? 'bodyStrong' : 'bodyMedium'} numberOfLines={2}>
            {name}
          </Text>
          <Text preset="small" color="textSecondary">
            {description}
          </Text>
        </View>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'listening' : 'textSecondary'}
        />
      </Touchable>
    </View>
  );
}

function VoiceList(props: VoiceListProps) {
  const { t } = useTranslation();
  const { language, voiceId } = props;
  const options = useVoiceOptions(language, voiceId);
  const problem = usePlayerState((state) => state.problem);
  if (!options) return <LoadingState />;
  if (options.length === 0) return <Banner kind="warning" message={t('listen.problems.noVoices')} />;

  const isFallback = getPrimarySubtag(options[0].voice.language) !== getPrimarySubtag(language);
  return (
    <>
      {isFallback && (
        <Banner kind="warning" message={t('listen.fallbackVoice', { language: getLanguageName(language) })} />
      )}
      {problem && problem !== 'noVoices' && <Banner kind="error" message={t(`listen.problems.${problem}`)} />}
      <View role="radiogroup" aria-label={t('listen.voice')}>
        <SettingsGroup>
          {options.map((option) => (
            <VoiceRow {...props} key={option.voice.id} option={option} />
          ))}
        </SettingsGroup>
      </View>
      <Text preset="small" color="textSecondary">
        {t('listen.moreVoices')}
      </Text>
    </>
  );
}

export function VoiceSheet({ isOpen, onClose, ...listProps }: SheetVisibilityProps & VoiceListProps) {
  const { t } = useTranslation();
  const { player } = useServices();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={player.stopSample}
      title={t('listen.voice')}
      subtitle={t('listen.voicesOfLanguage', { language: getLanguageName(listProps.language) })}
    >
      <VoiceList {...listProps} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  selectedRow: { backgroundColor: applyOpacity(colors.listening, 0.06) },
  sampleButton: { borderRadius: MIN_TOUCH_TARGET / 2, backgroundColor: applyOpacity(colors.listening, 0.12) },
  activeSampleButton: { backgroundColor: colors.listeningFill },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
}));
