import type { DeviceKind } from '../../domain/schemas/fields';
import type { SeedZone } from '../seed/site';
import type { SeedStaff } from '../seed/staff';

export interface PreviewDevice {
  kind: DeviceKind;
  name: string;
  zoneNames: string[];
  url: string;
}

/** The response to `GET /api/site`. */
export interface ConsoleSite {
  name: string;
  zones: SeedZone[];
  staff: SeedStaff[];
  devices: PreviewDevice[];
}

/** The response to `POST /api/provisioning-codes`. */
export interface ProvisioningCode {
  kind: DeviceKind;
  text: string;
  qrDataUrl: string;
  expiresAt: number;
  blankDeviceUrl: string;
}
