import { useAudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';

import type { ScanSession } from '@/lib/features/scanning/scan-session';

/** Plays the shutter sound and a haptic once a photo is taken, which is when the page may be turned. */
export function useCaptureFeedback({ store }: ScanSession): void {
  // Otherwise iOS ends the audio session after the sound, which cuts off a book that is being read aloud.
  const player = useAudioPlayer(require('@/assets/sounds/shutter.wav'), { keepAudioSessionActive: true });

  useEffect(
    () =>
      store.subscribe(({ lastPhoto }, previousState) => {
        if (lastPhoto === previousState.lastPhoto) return;
        Promise.all([
          player.seekTo(0).then(() => player.play()),
          impactAsync(ImpactFeedbackStyle.Medium),
        ]).catch((error) => console.warn('Cannot play the capture feedback', error));
      }),
    [store, player],
  );
}
