import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, Text } from '@/components/ui';
import type { PdfQuality } from '@/lib/features/export/types';
import { SPACING } from '@/lib/theme';

const QUALITIES: PdfQuality[] = ['standard', 'small'];

export function PdfQualityField({
  value,
  onChange,
}: {
  value: PdfQuality;
  onChange: (value: PdfQuality) => void;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Text aria-hidden preset="smallStrong">
        {t('export.pdf.quality')}
      </Text>
      <SegmentedControl
        label={t('export.pdf.quality')}
        options={QUALITIES.map((quality) => ({
          value: quality,
          label: t(`export.pdf.qualities.${quality}`),
        }))}
        value={value}
        onChange={onChange}
      />
      <Text preset="small" color="textSecondary">
        {t(`export.pdf.qualityHints.${value}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
