import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { logFailure } from '../../utils/logFailure';
import type { DisplayServices } from '../appServices';
import type { Unsubscribe } from '../backend';

let keepAwakeRequestCount = 0;

function keepScreenAwake(): Unsubscribe {
  // With a tag for each caller, the screen stays on until the last caller has released it.
  keepAwakeRequestCount += 1;
  const tag = `beckon.display.${keepAwakeRequestCount}`;
  logFailure('activateKeepAwakeAsync', activateKeepAwakeAsync(tag));
  return () => logFailure('deactivateKeepAwake', deactivateKeepAwake(tag));
}

export const display: DisplayServices = {
  keepScreenAwake,
  // Only browsers have an autoplay policy.
  isSoundBlocked: async () => false,
  toggleFullScreen: null,
};
