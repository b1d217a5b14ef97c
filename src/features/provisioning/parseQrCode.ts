import {
  provisioningPayloadSchema,
  type ProvisioningPayload,
} from '../../../domain/schemas/provisioning';

/** Returns null unless `text` is a provisioning payload for the server at `serverUrl`. */
export function parseQrCode(text: string, serverUrl: string): ProvisioningPayload | null {
  try {
    const payload = provisioningPayloadSchema.parse(JSON.parse(text));
    return payload.serverUrl.replace(/\/+$/, '') === serverUrl ? payload : null;
  } catch {
    return null;
  }
}
