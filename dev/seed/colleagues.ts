import { FieldValue } from 'firebase-admin/firestore';

import { getDocumentRef } from '../../functions/src/shared/documents';
import { callFunction, exchangeCustomToken, requireSuccess } from '../server/apiClient';
import { repeatJob } from '../server/lifecycle';
import { provisionDevice } from './devices';
import { raiseAlert } from './hub';
import { SITE } from './site';
import { SIMULATED_COLLEAGUES, type SimulatedColleague } from './staff';

const HEARTBEAT_INTERVAL_MS = 10_000;

/** Opens a shift and sends its heartbeats until the process exits. Returns its ID token. */
async function startShift({ staff, zoneId }: SimulatedColleague): Promise<string> {
  const deviceName = `Phone of ${staff.displayName}`;
  const { deviceId, deviceCredential } = await provisionDevice('handheld', deviceName, [zoneId]);
  const { customToken } = requireSuccess(
    await callFunction('signInWithPin', { deviceCredential, pin: staff.pin }),
  );
  void repeatJob(`The heartbeat of ${staff.id}`, HEARTBEAT_INTERVAL_MS, async () => {
    const presence = { siteId: SITE.id, lastSeenAt: FieldValue.serverTimestamp() };
    await getDocumentRef('presence', deviceId).set(presence);
  });
  return (await exchangeCustomToken(customToken)).idToken;
}

/** Puts each colleague on shift with one accepted alert, through the real API. */
export async function startSimulatedColleagues(): Promise<void> {
  // In sequence, because each concurrent call to a function starts another worker process.
  for (const colleague of SIMULATED_COLLEAGUES) {
    const idToken = await startShift(colleague);
    const alertId = await raiseAlert(colleague.acceptedLocationId);
    await callFunction('ackDelivered', { alertId }, idToken);
    requireSuccess(await callFunction('acceptAlert', { alertId }, idToken));
  }
}
