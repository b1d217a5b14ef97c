import type { ApiRequest, CallableName } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import type { Alert } from '../../../domain/schemas/alert';
import type { AlertEvent } from '../../../domain/schemas/alertEvent';
import type { AssistanceRequest } from '../../../domain/schemas/assistanceRequest';
import type { Device, TokenClaims } from '../../../domain/schemas/device';
import type { LeaderboardEntry } from '../../../domain/schemas/leaderboard';
import type { Shift } from '../../../domain/schemas/shift';
import type { Location, Site, Zone } from '../../../domain/schemas/site';

/**
 * - `offline`: the app blocked the action and sent no request.
 * - `unreachable`: no reply arrived, so the server may or may not have applied the request.
 * - `permissionDenied`: the token is no longer valid for the request.
 * - `rejected`: the server answered with any other error.
 */
export type BackendErrorCode = 'offline' | 'unreachable' | 'permissionDenied' | 'rejected';

export class BackendError extends Error {
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, message: string) {
    super(message);
    this.name = 'BackendError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: BackendErrorCode): boolean {
  return error instanceof BackendError && error.code === code;
}

export type Unsubscribe = () => void;

/** `onData` receives server data only, never the SDK's cache. After an error, subscribe again. */
export interface Observer<Value> {
  onData: (value: Value) => void;
  onError: (error: BackendError) => void;
}

export type Watch<Value> = (id: string, observer: Observer<Value>) => Unsubscribe;

export interface HistoryQuery {
  siteId: string;
  /** Null selects the whole site. */
  zoneIds: string[] | null;
  /** The earliest `createdAt`. */
  startAt: number;
  /** The previous page's `nextCursor`, or null for the first page. */
  cursor: HistoryCursor | null;
}

export type HistoryCursor = Pick<Alert, 'id' | 'createdAt'>;

export interface HistoryPage {
  /** Newest first. */
  alerts: Alert[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
}

export interface DatabaseService {
  // By site id.
  watchSite: Watch<Site>;
  /** Sorted by name. */
  watchZones: Watch<Zone[]>;
  watchOpenShifts: Watch<Shift[]>;
  /** Sorted by priority, then age. An unchanged alert keeps its object identity. */
  watchOpenAlerts: Watch<Alert[]>;
  watchLeaderboard: Watch<LeaderboardEntry[]>;

  // By document id.
  watchDevice: Watch<Device>;
  watchShift: Watch<Shift>;
  watchAlert: Watch<Alert>;
  watchAssistanceRequest: Watch<AssistanceRequest>;

  /** By alert id, oldest first. */
  watchAlertEvents: Watch<AlertEvent[]>;

  getShift: (shiftId: string) => Promise<Shift>;
  /** Sorted by name. */
  getLocations: (zoneId: string) => Promise<Location[]>;
  getHistoryPage: (query: HistoryQuery) => Promise<HistoryPage>;
  savePushToken: (deviceId: string, pushToken: string) => Promise<void>;
}

export interface ConnectionService {
  /** Sets the device's `lastSeenAt` to the server time. */
  writePresence: (siteId: string, deviceId: string) => Promise<void>;
  /** By device id. Delivers `lastSeenAt`, or null before the first write. */
  watchPresence: Watch<number | null>;
  disableNetwork: () => Promise<void>;
  enableNetwork: () => Promise<void>;
}

export interface AuthService {
  /** Returns the claims of the persisted sign-in, or null when there is none. */
  getClaims: () => Promise<TokenClaims | null>;
  signIn: (customToken: string) => Promise<void>;
  signOut: () => Promise<void>;
}

/** Every promise rejects with a BackendError. */
export interface Backend {
  /** The functions URL of this build. */
  serverUrl: string;
  callFunction: <Name extends CallableName>(
    name: Name,
    request: ApiRequest<Name>,
  ) => Promise<ApiResponse<Name>>;
  auth: AuthService;
  database: DatabaseService;
  connection: ConnectionService;
}
