import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  deviceSchema,
  tokenClaimsSchema,
  type Device,
  type TokenClaims,
} from '../../../domain/schemas/device';
import { shiftSchema, type Shift } from '../../../domain/schemas/shift';
import type { Site } from '../../../domain/schemas/site';
import { readDocument } from './documents';
import { readSite } from './sites';

export interface DeviceCaller {
  device: Device;
  /** Null for a device token. */
  shift: Shift | null;
}

export interface ShiftCaller {
  site: Site;
  device: Device;
  shift: Shift;
}

/** Returns null when the device is revoked or unknown. */
export async function readActiveDevice(
  deviceId: string,
  transaction?: Transaction,
): Promise<Device | null> {
  const device = await readDocument(deviceSchema, 'devices', deviceId, transaction);
  return device?.revokedAt === null ? device : null;
}

/** Returns null when the shift has ended or is unknown. */
export async function readOpenShift(
  shiftId: string | null,
  transaction?: Transaction,
): Promise<Shift | null> {
  const shift = shiftId ? await readDocument(shiftSchema, 'shifts', shiftId, transaction) : null;
  return shift?.endedAt === null ? shift : null;
}

export async function requireActiveDevice(
  deviceId: string,
  transaction?: Transaction,
): Promise<Device> {
  const device = await readActiveDevice(deviceId, transaction);
  if (!device) {
    throw new HttpsError('permission-denied', `deviceId ${deviceId} is revoked`);
  }
  return device;
}

export async function requireOpenShift(shiftId: string, transaction?: Transaction): Promise<Shift> {
  const shift = await readOpenShift(shiftId, transaction);
  if (!shift) {
    throw new HttpsError('permission-denied', `shiftId ${shiftId} is not an open shift`);
  }
  return shift;
}

function requireClaims(token: unknown): TokenClaims {
  const result = tokenClaimsSchema.safeParse(token);
  if (!result.success) {
    throw new HttpsError('unauthenticated', 'Authorization must hold a device or shift ID token');
  }
  return result.data;
}

/** For callables whose arguments hold the credential. */
export function skipAuthentication(): Promise<object> {
  return Promise.resolve({});
}

/** Accepts a device token, or the token of an open shift. */
export async function authenticateDevice(token: unknown): Promise<DeviceCaller> {
  const { deviceId, shiftId } = requireClaims(token);
  const [device, shift] = await Promise.all([
    requireActiveDevice(deviceId),
    shiftId ? requireOpenShift(shiftId) : null,
  ]);
  return { device, shift };
}

/** Rights follow the token's own `shiftId`, so a later shift on the device does not restore them. */
export async function authenticateShift(token: unknown): Promise<ShiftCaller> {
  const { siteId, deviceId, shiftId } = requireClaims(token);
  if (!shiftId) {
    throw new HttpsError('permission-denied', 'The ID token must have a shiftId claim');
  }
  const [site, device, shift] = await Promise.all([
    readSite(siteId),
    requireActiveDevice(deviceId),
    requireOpenShift(shiftId),
  ]);
  return { site, device, shift };
}

export async function authenticateLead(token: unknown): Promise<ShiftCaller> {
  const caller = await authenticateShift(token);
  if (caller.shift.role !== 'lead') {
    throw new HttpsError('permission-denied', `role must be lead; received ${caller.shift.role}`);
  }
  return caller;
}
