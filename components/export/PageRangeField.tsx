import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Text, TextField, Touchable } from '@/components/ui';
import type { PageRange, PageRangeError } from '@/lib/features/export/page-range';
import { MIN_TOUCH_TARGET, SPACING } from '@/lib/theme';

/** Android has no keypad with both a hyphen and a comma on every phone. */
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' } as const);

interface PageRangeFieldProps {
  text: string;
  /** `text`, parsed. */
  range: PageRange;
  pageCount: number;
  onChangeText: (text: string) => void;
}

export function PageRangeField({ text, range, pageCount, onChangeText }: PageRangeFieldProps) {
  const { t } = useTranslation();

  function describeRangeError(error: PageRangeError): string {
    if (error.code === 'malformed') return t('export.pdf.malformed', { part: error.part });
    if (error.code === 'reversed') return t('export.pdf.reversed', { first: error.first, last: error.last });
    if (Number(error.page) === 0) return t('export.pdf.pageZero');
    return t('export.pdf.outOfRange', { page: error.page, pageCount });
  }

  const describeSelection = (selectedCount: number) =>
    selectedCount === pageCount
      ? t('export.pdf.allSelected', { count: pageCount })
      : t('export.pdf.someSelected', { selectedCount, pageCount });

  return (
    <TextField
      label={t('export.pdf.range')}
      placeholder={t('export.pdf.rangePlaceholder')}
      value={text}
      onChangeText={onChangeText}
      keyboardType={KEYBOARD_TYPE}
      autoCorrect={false}
      returnKeyType="done"
      hint={range.isValid ? describeSelection(range.pageIndexes.length) : undefined}
      error={range.isValid ? undefined : describeRangeError(range.error)}
      trailing={
        <Touchable label={t('export.pdf.selectAll')} onPress={() => onChangeText('')} style={styles.all}>
          <Text preset="bodyStrong" color="primary">
            {t('export.pdf.all')}
          </Text>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  all: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
