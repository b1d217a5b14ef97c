import { createAudioPlayer } from 'expo-audio';

import { TONE_ASSETS } from '../../../../assets/tones/toneAssets';
import type { Priority } from '../../../../domain/schemas/fields';
import type { TonePlayer } from '../appServices';
import { configureAudioSession } from './audioSession';

/** Longer than every tone. A player that a phone call interrupts never reports its end. */
export const TONE_TIMEOUT_MS = 5_000;

let stopCurrentTone: (() => void) | null = null;

async function playTone(priority: Priority): Promise<void> {
  await configureAudioSession();
  stopCurrentTone?.();
  // Deactivating the iOS audio session after a tone would cut off a spoken alert.
  const player = createAudioPlayer(TONE_ASSETS[priority], { keepAudioSessionActive: true });
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      stopCurrentTone = resolve;
      timeoutId = setTimeout(resolve, TONE_TIMEOUT_MS);
      player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) {
          reject(new Error(`The tone for priority ${priority} failed: ${status.error}`));
        } else if (status.didJustFinish) {
          resolve();
        }
      });
      player.play();
    });
  } finally {
    clearTimeout(timeoutId);
    player.pause();
    // remove() only unregisters the player; release() frees its native resources.
    player.remove();
    player.release();
  }
}

export const tonePlayer: TonePlayer = { playTone };
