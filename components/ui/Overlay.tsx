import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DURATIONS_MS } from '@/lib/theme';

interface OverlayProps {
  isOpen: boolean;
  label: string;
  /** Android's back button. */
  onClose: () => void;
  /** The native modal is gone. iOS cannot present another modal or a picker before that. */
  onClosed?: () => void;
  children: ReactNode;
}

/** A transparent native modal that stays mounted until the exit animation of its children has ended. */
export function Overlay({ isOpen, label, onClose, onClosed, children }: OverlayProps) {
  const [isPresented, setIsPresented] = useState(isOpen);
  if (isOpen && !isPresented) setIsPresented(true);

  const finishClosing = useEffectEvent(() => {
    setIsPresented(false);
    // Android's Modal has no onDismiss.
    if (Platform.OS === 'android') onClosed?.();
  });
  useEffect(() => {
    if (isOpen || !isPresented) return;
    const timeoutId = setTimeout(() => finishClosing(), DURATIONS_MS.stateChange);
    return () => clearTimeout(timeoutId);
  }, [isOpen, isPresented]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isPresented}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView style={[styles.root, !isOpen && styles.closing]}>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 }, closing: { pointerEvents: 'none' } });
