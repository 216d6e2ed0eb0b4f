import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar, Banner, Button, Header, Screen } from '@/components/ui';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { SPACING } from '@/lib/theme';

import { ReorderGrid, type ReorderGridProps } from './ReorderGrid';

interface ReorderScreenProps extends Omit<ReorderGridProps, 'viewportHeight'> {
  onClose: () => void;
}

/** Covers Book detail. Each move is saved at once, so Done and Back both only close it. */
export function ReorderScreen({ onClose, ...gridProps }: ReorderScreenProps) {
  const { t } = useTranslation();
  const [viewport, measureViewport] = useLayoutSize();
  usePreventRemove(true, onClose);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen
        header={
          <Header
            title={t('book.reorderTitle')}
            subtitle={t('common.pageCount', { count: gridProps.pages.length })}
            icon="swap-horizontal"
            onBack={onClose}
          />
        }
        footer={
          <ActionBar>
            <Button isStretched icon="check" label={t('common.done')} onPress={onClose} />
          </ActionBar>
        }
      >
        <View style={styles.hint}>
          <Banner icon="gesture-tap-hold" message={t('book.reorderHint')} />
        </View>
        <View style={styles.viewport} onLayout={measureViewport}>
          {viewport && <ReorderGrid {...gridProps} viewportHeight={viewport.height} />}
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  viewport: { flex: 1 },
});
