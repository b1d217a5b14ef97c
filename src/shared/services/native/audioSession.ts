import { setAudioModeAsync } from 'expo-audio';

/** Lets tones and speech play on a locked phone, and with the ringer silenced. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Both platforms can refuse exclusive audio to an app in the background.
    interruptionMode: 'mixWithOthers',
  });
}
