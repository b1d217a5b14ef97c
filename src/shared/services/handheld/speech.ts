import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { withTimeout } from '../../utils/withTimeout';
import { configureAudioSession } from '../native/audioSession';

/** No callback fires after an iOS error, or after Android has destroyed the activity. */
export const SPEECH_TIMEOUT_MS = 30_000;

/** On Android, expo-speech reads a whole tag such as `es-MX` as an unknown language code. */
function getVoiceLanguage(languageTag: string): string | undefined {
  return Platform.OS === 'android' ? languageTag.split('-')[0] : languageTag;
}

/** Always settles, so that a failed utterance does not block the ones queued after it. */
export async function speakText(text: string, language: string): Promise<void> {
  await configureAudioSession();
  const utterance = new Promise<void>((resolve, reject) => {
    Speech.speak(text, {
      language: getVoiceLanguage(language),
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  });
  await withTimeout('Speech.speak', SPEECH_TIMEOUT_MS, utterance);
}
