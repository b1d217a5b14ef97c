import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';
import { readFileSync } from 'node:fs';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulatorConfig';

// A project of its own, so that clearing it leaves the data of other tests in place.
const RULES_PROJECT_ID = `demo-beckon-rules-${process.env.JEST_WORKER_ID}`;

export const SITE_ID = 'site-1';
export const OTHER_SITE_ID = 'site-2';

const PAST_DATE = new Date('2027-01-06T10:00:00Z');

interface ClientDefinition {
  deviceKind: 'handheld' | 'display';
  siteId?: string;
  shift?: 'open' | 'ended' | 'replaced';
  role?: 'carer' | 'lead';
  isRevoked?: boolean;
}

/** Each client's device id is its name, and its shift id is `<name>-shift`. */
const DEVICE_CLIENTS = {
  handheldWithoutShift: { deviceKind: 'handheld' },
  display: { deviceKind: 'display' },
  carer: { deviceKind: 'handheld', shift: 'open' },
  lead: { deviceKind: 'handheld', shift: 'open', role: 'lead' },
  endedShift: { deviceKind: 'handheld', shift: 'ended' },
  replacedShift: { deviceKind: 'handheld', shift: 'replaced' },
  revokedHandheld: { deviceKind: 'handheld', shift: 'open', isRevoked: true },
  revokedDisplay: { deviceKind: 'display', isRevoked: true },
  otherSiteLead: { deviceKind: 'handheld', siteId: OTHER_SITE_ID, shift: 'open', role: 'lead' },
  otherSiteDisplay: { deviceKind: 'display', siteId: OTHER_SITE_ID },
} satisfies Record<string, ClientDefinition>;

type ClientName = keyof typeof DEVICE_CLIENTS | 'signedOut' | 'noClaims' | 'deletedDevice';

export const OPEN_SHIFTS: ClientName[] = ['carer', 'lead'];

/** Every device of `SITE_ID` that is not revoked. */
export const ACTIVE_DEVICES: ClientName[] = [
  'handheldWithoutShift',
  'display',
  ...OPEN_SHIFTS,
  'endedShift',
  'replacedShift',
];

let environment: RulesTestEnvironment;
const clients = new Map<string, Firestore>();

export function seedDocument(path: string, data: object) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), data),
  );
}

async function addDeviceClient(deviceId: string, definition: ClientDefinition) {
  const { deviceKind, siteId = SITE_ID, shift, role = 'carer', isRevoked } = definition;
  const shiftId = `${deviceId}-shift`;
  const openShiftIds = { open: shiftId, ended: null, replaced: 'later-shift' };
  await seedDocument(`devices/${deviceId}`, {
    siteId,
    kind: deviceKind,
    pushToken: null,
    openShiftId: shift ? openShiftIds[shift] : null,
    revokedAt: isRevoked ? PAST_DATE : null,
  });
  if (shift) {
    await seedDocument(`shifts/${shiftId}`, {
      siteId,
      role,
      endedAt: shift === 'open' ? null : PAST_DATE,
    });
  }
  const shiftClaims = shift ? { staffId: 'staff-1', shiftId, role } : {};
  const claims = { siteId, deviceId, deviceKind, ...shiftClaims };
  clients.set(deviceId, environment.authenticatedContext(deviceId, claims).firestore());
}

/** Registers the hooks that load `firestore.rules` and create one client of each kind. */
export function setUpRulesTests() {
  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: RULES_PROJECT_ID,
      firestore: {
        host: LOOPBACK_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    await environment.clearFirestore();
    for (const [name, definition] of Object.entries(DEVICE_CLIENTS)) {
      await addDeviceClient(name, definition);
    }
    const deletedDeviceClaims = {
      siteId: SITE_ID,
      deviceId: 'deletedDevice',
      deviceKind: 'display',
    };
    clients.set('signedOut', environment.unauthenticatedContext().firestore());
    clients.set('noClaims', environment.authenticatedContext('noClaims').firestore());
    clients.set(
      'deletedDevice',
      environment.authenticatedContext('deletedDevice', deletedDeviceClaims).firestore(),
    );
  });

  afterAll(() => environment.cleanup());
}

export function getClient(name: ClientName) {
  return clients.get(name);
}

async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

/** Sends the request as every client, and returns the names of those that the rules allow. */
export async function getAllowedClients(
  sendRequest: (firestore: Firestore, clientName: string) => Promise<unknown>,
) {
  const results = await Promise.all(
    [...clients].map(([name, firestore]) => isAllowed(sendRequest(firestore, name))),
  );
  return [...clients.keys()].filter((_name, index) => results[index]);
}
