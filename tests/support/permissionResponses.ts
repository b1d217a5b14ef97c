/** Responses of an Expo permission request. */
export const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true };
export const UNDETERMINED_RESPONSE = { status: 'undetermined', granted: false, canAskAgain: true };
export const DENIED_RESPONSE = { status: 'denied', granted: false, canAskAgain: true };
export const BLOCKED_RESPONSE = { status: 'denied', granted: false, canAskAgain: false };
