import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Makes the shutter sound obey silent mode and mix with other apps. By default it interrupts their audio. */
export function enableEffectsAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: false,
    shouldPlayInBackground: false,
    interruptionMode: 'mixWithOthers',
  });
}

/** Lets speech play in silent mode and in the background. */
export function enableSpeechAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // On Android, `modules/audio-focus` holds the focus, and `doNotMix` would make the shutter sound take it.
    interruptionMode: Platform.OS === 'android' ? 'mixWithOthers' : 'doNotMix',
  });
}
