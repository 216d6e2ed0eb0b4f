import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStylesHook } from '@/context/theme';
import { RADII, SPACING } from '@/lib/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Scrim, useOpenProgress } from './Scrim';
import { Text } from './Text';
import { useActionAfterClose } from './use-action-after-close';

interface ConfirmDialogProps {
  isOpen: boolean;
  /** Runs on every answer. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  /** Runs after the dialog is gone, so it may navigate or open another dialog. */
  onConfirm: () => void;
  isDestructive?: boolean;
  /** A second answer besides Cancel. */
  alternative?: { label: string; onPress: () => void };
  cancelLabel?: string;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { closeThenRun, runPendingAction } = useActionAfterClose(props.onClose);
  return (
    <Overlay isOpen={props.isOpen} label={props.title} onClose={props.onClose} onClosed={runPendingAction}>
      <DialogPanel {...props} onAnswer={closeThenRun} />
    </Overlay>
  );
}

function DialogPanel({
  isOpen,
  onClose,
  title,
  message,
  icon,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  alternative,
  cancelLabel,
  onAnswer,
}: ConfirmDialogProps & { onAnswer: (action: () => void) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useOpenProgress(isOpen);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <View style={styles.root}>
      <Scrim progress={progress} onPress={onClose} />
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.panel, fadeStyle]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} size={52} />}
          <Text role="heading" preset="title" align="center" numberOfLines={3} style={styles.text}>
            {title}
          </Text>
          <Text color="textSecondary" align="center" style={styles.text}>
            {message}
          </Text>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'filled'}
            onPress={() => onAnswer(onConfirm)}
          />
          {alternative && (
            <Button label={alternative.label} variant="soft" onPress={() => onAnswer(alternative.onPress)} />
          )}
          <Button label={cancelLabel ?? t('common.cancel')} variant="bordered" onPress={onClose} />
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  panel: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    gap: 20,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.overlay,
  },
  content: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xs },
  text: { alignSelf: 'stretch' },
  buttons: { gap: SPACING.sm },
}));
