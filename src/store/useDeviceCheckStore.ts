import { create } from 'zustand';

import type { BatteryState, PermissionStatus } from '../shared/services/handheldServices';

/** The HandheldServices members that have a permission. */
export type PermissionName = 'notifications' | 'background' | 'wifi';

/** Each field is null until it has been read. */
interface DeviceCheckState {
  permissions: Record<PermissionName, PermissionStatus> | null;
  battery: BatteryState | null;
}

export const useDeviceCheckStore = create<DeviceCheckState>(() => ({
  permissions: null,
  battery: null,
}));
