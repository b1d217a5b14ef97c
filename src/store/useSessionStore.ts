import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Viewer } from '../../domain/recipients';
import { deviceSchema } from '../../domain/schemas/device';
import { shiftEndReasonSchema, shiftSchema } from '../../domain/schemas/shift';
import { getPersistOptions } from './persistence';

const sessionDeviceSchema = deviceSchema.pick({
  id: true,
  siteId: true,
  kind: true,
  zoneIds: true,
});
export type SessionDevice = z.infer<typeof sessionDeviceSchema>;

const persistedSchema = z.object({
  /** Null until the device is provisioned. */
  device: sessionDeviceSchema.nullable(),
  /** This device's open shift. */
  shift: shiftSchema.nullable(),
  /** Why the last shift ended, for the keypad to show. */
  shiftEndReason: shiftEndReasonSchema.nullable(),
  /** When PIN entry unlocks, in server time. */
  pinUnlockAt: z.number().nullable(),
});

interface SessionState extends z.infer<typeof persistedSchema> {
  /** False until the stored session has been read. */
  isRestored: boolean;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      isRestored: false,
      device: null,
      shift: null,
      shiftEndReason: null,
      pinUnlockAt: null,
    }),
    getPersistOptions('session', persistedSchema),
  ),
);

export function getShiftId(): string | null {
  return useSessionStore.getState().shift?.id ?? null;
}

/** Returns null when the device receives no alerts: it is unprovisioned or has no open shift. */
export function getViewer({
  device,
  shift,
}: Pick<SessionState, 'device' | 'shift'>): Viewer | null {
  if (device?.kind === 'display') {
    return { kind: 'display', zoneIds: device.zoneIds };
  }
  return shift && { kind: 'handheld', shift };
}
