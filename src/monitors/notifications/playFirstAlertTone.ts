import type { Alert } from '../../../domain/schemas/alert';
import type { TonePlayer } from '../../shared/services/appServices';
import { logFailure } from '../../shared/utils/logFailure';

/** Plays one tone for `alerts`, which is in priority order. No-op when it is empty. */
export function playFirstAlertTone(tonePlayer: TonePlayer, [firstAlert]: Alert[]): void {
  if (firstAlert) {
    logFailure('playTone', tonePlayer.playTone(firstAlert.priority));
  }
}
