import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast, Text, Touchable } from '@/components/ui';
import { createStylesHook } from '@/context/theme';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { RADII, SPACING } from '@/lib/theme';

import { CaptureFlight } from './CaptureFlight';
import { LastPageThumbnail } from './LastPageThumbnail';
import { PreviewStrip } from './PreviewStrip';
import { Rotated } from './Rotated';
import { RotatedLayer } from './RotatedLayer';
import { useScanSession, useScanState } from './scan-session-context';
import { Shutter, SHUTTER_SIZE } from './Shutter';
import { TOOL_BUTTON_WIDTH, ToolButton } from './ToolButton';

const MIN_STRIP_HEIGHT = 132;
const ROW_GAP = SPACING.md;
const COLUMN_GAP = SPACING.sm;

function ModeSelector() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target, setMode } = useScanSession();
  const mode = useScanState((state) => state.rules.mode);
  return (
    <View role="radiogroup" aria-label={t('scanner.mode')} style={styles.tools}>
      <ToolButton
        role="radio"
        icon="book-open-outline"
        label={t('scanner.modes.spread')}
        caption={t('scanner.modes.spread')}
        isChecked={mode === 'spread'}
        // A single page has no matching side in a spread.
        disabled={target.kind === 'retake' && target.page.side === 'single'}
        onPress={() => setMode('spread')}
      />
      <ToolButton
        role="radio"
        icon="file-document-outline"
        label={t('scanner.modes.single')}
        caption={t('scanner.modes.single')}
        isChecked={mode === 'single'}
        onPress={() => setMode('single')}
      />
    </View>
  );
}

function CaptureTools() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target, setManual, undoLastCapture } = useScanSession();
  const isManual = useScanState((state) => state.isManual);
  const canUndo = useScanState((state) => target.kind === 'add' && state.captures.length > 0);
  return (
    <View style={styles.tools}>
      <ToolButton
        role="switch"
        icon="gesture-tap"
        label={t('scanner.manualCapture')}
        caption={t('scanner.manual')}
        isChecked={isManual}
        onPress={() => setManual(!isManual)}
      />
      <ToolButton
        icon="undo-variant"
        label={t('scanner.undoLastCapture')}
        caption={t('scanner.undo')}
        disabled={!canUndo}
        onPress={() => undoLastCapture().catch(showErrorToast)}
      />
    </View>
  );
}

/** Everything below the viewfinder. The preview strip takes the height that the viewfinder leaves. */
export function ScannerControls({ pageCount, onDone }: { pageCount: number; onDone(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target } = useScanSession();
  const [stripSize, handleStripLayout] = useLayoutSize();
  const doneLabel = t(target.kind === 'retake' ? 'common.cancel' : 'common.done');
  const isDoneProminent = target.kind === 'add' && pageCount > 0;

  return (
    <View style={styles.controls}>
      <View style={styles.previewRow}>
        <ModeSelector />
        <View style={styles.strip} onLayout={handleStripLayout}>
          {stripSize && (
            <>
              <RotatedLayer size={stripSize}>{(size) => <PreviewStrip {...size} />}</RotatedLayer>
              <CaptureFlight
                size={stripSize}
                offset={{
                  x: -(stripSize.width + TOOL_BUTTON_WIDTH) / 2 - COLUMN_GAP,
                  y: (stripSize.height + SHUTTER_SIZE) / 2 + ROW_GAP,
                }}
              />
            </>
          )}
        </View>
        <CaptureTools />
      </View>
      <View style={styles.shutterRow}>
        <View style={styles.thumbnail}>
          <LastPageThumbnail pageCount={pageCount} />
        </View>
        <Shutter />
        <Touchable
          label={doneLabel}
          onPress={onDone}
          style={[styles.done, isDoneProminent && styles.prominentDone]}
        >
          <Rotated>
            <Text preset="bodyStrong" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {doneLabel}
            </Text>
          </Rotated>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: { flexGrow: 1, gap: ROW_GAP, padding: SPACING.md },
  // The captured pages fly over the shutter row.
  previewRow: { flexGrow: 1, flexDirection: 'row', gap: COLUMN_GAP, minHeight: MIN_STRIP_HEIGHT, zIndex: 1 },
  tools: { height: MIN_STRIP_HEIGHT, alignSelf: 'center', gap: SPACING.xs },
  strip: { flex: 1, zIndex: 1 },
  shutterRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  thumbnail: { width: TOOL_BUTTON_WIDTH, alignItems: 'center' },
  done: {
    width: TOOL_BUTTON_WIDTH,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
  prominentDone: { backgroundColor: colors.primaryFill },
}));
