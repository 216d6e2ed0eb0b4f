import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, IconButton, Sheet, Slider, Text, type SheetVisibilityProps } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import { clampRate, MAX_RATE, MIN_RATE } from '@/lib/features/listening/voices';
import { MIN_TOUCH_TARGET, SPACING } from '@/lib/theme';

const RATE_STEP = 0.05;
const PRESET_RATES = [0.75, 1, 1.25, 1.5, 2];

interface SpeedControlsProps {
  rate: number;
  onChange: (rate: number) => void;
}

function SpeedControls({ rate, onChange }: SpeedControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shownRate, setShownRate] = useState(rate);

  function applyRate(value: number) {
    setShownRate(clampRate(value));
    onChange(clampRate(value));
  }

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('listen.slower')}
          disabled={shownRate <= MIN_RATE}
          onPress={() => applyRate(shownRate - RATE_STEP)}
          style={styles.stepButton}
        />
        <Text preset="display" color="listening" align="center" aria-live="polite" style={styles.value}>
          {t('listen.speedValue', { rate: shownRate })}
        </Text>
        <IconButton
          icon="plus"
          label={t('listen.faster')}
          disabled={shownRate >= MAX_RATE}
          onPress={() => applyRate(shownRate + RATE_STEP)}
          style={styles.stepButton}
        />
      </View>
      <View style={styles.row}>
        <Text preset="caption" color="textSecondary">
          {t('listen.speedValue', { rate: MIN_RATE })}
        </Text>
        <Slider
          label={t('listen.speed')}
          tone="listening"
          minimumValue={MIN_RATE}
          maximumValue={MAX_RATE}
          step={RATE_STEP}
          value={rate}
          onValueChange={(value) => setShownRate(clampRate(value))}
          onSlidingComplete={applyRate}
          style={styles.slider}
        />
        <Text preset="caption" color="textSecondary">
          {t('listen.speedValue', { rate: MAX_RATE })}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('listen.speed')} style={[styles.row, styles.presets]}>
        {PRESET_RATES.map((presetRate) => (
          <Chip
            key={presetRate}
            role="radio"
            label={t('listen.speedValue', { rate: presetRate })}
            tone="listening"
            isSelected={presetRate === shownRate}
            aria-checked={presetRate === shownRate}
            onPress={() => applyRate(presetRate)}
            style={styles.preset}
          />
        ))}
      </View>
    </>
  );
}

export function SpeedSheet({
  rate,
  onChange,
  ...sheetProps
}: SheetVisibilityProps & SpeedControlsProps & { subtitle: string }) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('listen.speed')}>
      <SpeedControls rate={rate} onChange={onChange} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  stepButton: { borderRadius: MIN_TOUCH_TARGET / 2, borderWidth: 1, borderColor: colors.border },
  value: { minWidth: 120, fontSize: 36, lineHeight: 44 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  slider: { flex: 1 },
  presets: { flexWrap: 'wrap' },
  preset: { flexGrow: 1 },
}));
