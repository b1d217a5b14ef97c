import type { DeviceKind } from '../schemas/fields';
import type { Shift } from '../schemas/shift';
import type { CallableName } from './requests';

export type Success<Fields = unknown> = { ok: true } & Fields;

/** An outcome that a user can cause. Bad arguments and missing rights throw instead. */
export type Refusal<Reason extends string, Fields = unknown> = {
  ok: false;
  reason: Reason;
} & Fields;

export type AcceptRefusal =
  | Refusal<'alreadyAccepted', { acceptedBy: string }>
  | Refusal<'alreadyResolved' | 'callerIsSender'>;

export type AssigneeRefusal = Refusal<'notAssignee' | 'notAccepted' | 'alreadyResolved'>;

/** One site-local hour of today, or one site-local day of this week. */
export interface SummaryBucket {
  startAt: number;
  alertCount: number;
}

/** Figures for the alerts created in a period. A duration is null when it has no samples. */
export interface ResponseSummary {
  alertCount: number;
  medianResponseSec: number | null;
  p90ResponseSec: number | null;
  medianResolveSec: number | null;
  escalatedCount: number;
  unacceptedCount: number;
  buckets: SummaryBucket[];
}

interface Responses {
  registerDevice:
    | Success<{
        deviceId: string;
        deviceCredential: string;
        siteId: string;
        deviceKind: DeviceKind;
      }>
    | Refusal<'invalidProvisioningToken' | 'deviceKindMismatch'>;
  signInDevice: Success<{ customToken: string }> | Refusal<'deviceRevoked'>;
  setZones: Success;
  signInWithPin:
    | Success<{ customToken: string; shiftId: string; shift: Shift }>
    | Refusal<'invalidPin', { remainingTries: number }>
    // lockDurationMs is the time left, for a device whose clock has no server offset yet.
    | Refusal<'pinEntryLocked', { unlockAt: number; lockDurationMs: number }>
    | Refusal<'duplicatePin' | 'deviceRevoked'>;
  endShift: Success;
  startDnd: Success<{ dndUntil: number }>;
  endDnd: Success;
  acceptAlert: Success | AcceptRefusal;
  releaseAlert: Success | AssigneeRefusal;
  resolveAlert: Success | AssigneeRefusal;
  requestAssistance: Success<{ requestId: string; alertId: string }>;
  joinAssistance: Success | Refusal<'alreadyResolved' | 'callerIsSender'>;
  ackDelivered: Success;
  getResponseSummary: Success<ResponseSummary>;
  exportAlertsCsv: Success<{ csv: string }>;
}

export type ApiResponse<Name extends CallableName> = Responses[Name];
