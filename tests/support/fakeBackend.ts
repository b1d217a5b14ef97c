import { compareAlerts } from '../../domain/alerts/state';
import type { ApiRequest, CallableName } from '../../domain/api/requests';
import type { ApiResponse } from '../../domain/api/responses';
import type { Alert } from '../../domain/schemas/alert';
import type { AlertEvent } from '../../domain/schemas/alertEvent';
import type { AssistanceRequest } from '../../domain/schemas/assistanceRequest';
import type { Device, TokenClaims } from '../../domain/schemas/device';
import type { LeaderboardEntry } from '../../domain/schemas/leaderboard';
import type { Shift } from '../../domain/schemas/shift';
import type { Location, Site, Zone } from '../../domain/schemas/site';
import { BackendError, type Backend, type Watch } from '../../src/shared/services/backend';

export interface ServerState {
  site: Site;
  zones: Zone[];
  locations: Location[];
  device: Device;
  /** Open and ended. */
  shifts: Shift[];
  /** Open and resolved. */
  alerts: Alert[];
  events: AlertEvent[];
  assistanceRequests: AssistanceRequest[];
  leaderboard: LeaderboardEntry[];
  lastSeenAt: number | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** While false, listeners stay silent and requests reject with `unreachable`. */
  isReachable: boolean;
}

type Handlers = {
  [Name in CallableName]?: (
    request: ApiRequest<Name>,
  ) => ApiResponse<Name> | Promise<ApiResponse<Name>>;
};

/** A fake custom token is its claims as JSON. */
export function buildCustomToken(device: Device, shift: Shift | null = null): string {
  const deviceClaims = { siteId: device.siteId, deviceId: device.id, deviceKind: device.kind };
  return JSON.stringify({
    ...deviceClaims,
    staffId: shift?.staffId,
    shiftId: shift?.id,
    role: shift?.role,
  });
}

/**
 * An in-memory Backend with no alert logic. A test changes documents with `updateState` and chooses
 * replies in `handlers`. A callable without a handler answers `{ ok: true }`.
 */
export function createFakeBackend(initialState: ServerState) {
  let state = initialState;
  let claims: TokenClaims | null = null;
  const listeners = new Set<{ emitSnapshot: () => void; onError: (error: BackendError) => void }>();
  const calls: { name: CallableName; request: unknown }[] = [];
  const handlers: Handlers = {
    signInDevice: () =>
      state.device.revokedAt === null
        ? { ok: true, customToken: buildCustomToken(state.device) }
        : { ok: false, reason: 'deviceRevoked' },
  };

  function updateState(changes: Partial<ServerState>) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener.emitSnapshot());
  }

  function createWatch<Value>(selectValue: (id: string) => Value | undefined): Watch<Value> {
    return (id, { onData, onError }) => {
      let previousJson: string | undefined;
      function emitSnapshot() {
        const value = selectValue(id);
        const json = JSON.stringify(value);
        if (
          listeners.has(listener) &&
          state.isReachable &&
          value !== undefined &&
          json !== previousJson
        ) {
          previousJson = json;
          onData(value);
        }
      }
      const listener = { emitSnapshot, onError };
      listeners.add(listener);
      void Promise.resolve().then(emitSnapshot);
      return () => listeners.delete(listener);
    };
  }

  async function sendRequest<Value>(getResponse: () => Value | Promise<Value>): Promise<Value> {
    if (!state.isReachable) {
      throw new BackendError('unreachable', 'ServerState.isReachable is false');
    }
    return getResponse();
  }

  function requireActiveDevice() {
    if (state.device.revokedAt !== null) {
      throw new BackendError('permissionDenied', 'ServerState.device.revokedAt is set');
    }
  }

  const backend: Backend = {
    serverUrl: 'https://functions.example',
    callFunction: (name, request) => {
      calls.push({ name, request });
      return sendRequest(() => handlers[name]?.(request) ?? ({ ok: true } as never));
    },
    auth: {
      getClaims: async () => claims,
      signIn: async (customToken) => {
        claims = JSON.parse(customToken);
      },
      signOut: async () => {
        claims = null;
      },
    },
    connection: {
      writePresence: async () => {
        if (state.isReachable) {
          requireActiveDevice();
          // A real server timestamp differs from the previous one, also within one fake millisecond.
          updateState({
            lastSeenAt: Math.max(Date.now() + state.clockOffsetMs, (state.lastSeenAt ?? 0) + 1),
          });
        }
      },
      watchPresence: createWatch(() => state.lastSeenAt),
      disableNetwork: async () => {},
      enableNetwork: async () => {},
    },
    database: {
      watchSite: createWatch(() => state.site),
      watchZones: createWatch(() => state.zones),
      watchOpenShifts: createWatch(() => state.shifts.filter((shift) => shift.endedAt === null)),
      watchOpenAlerts: createWatch(() =>
        state.alerts.filter((alert) => alert.state !== 'resolved').sort(compareAlerts),
      ),
      watchLeaderboard: createWatch(() => state.leaderboard),
      watchDevice: createWatch(() => state.device),
      watchShift: createWatch((id) => state.shifts.find((shift) => shift.id === id)),
      watchAlert: createWatch((id) => state.alerts.find((alert) => alert.id === id)),
      watchAssistanceRequest: createWatch((id) =>
        state.assistanceRequests.find((request) => request.id === id),
      ),
      watchAlertEvents: createWatch((id) => state.events.filter((event) => event.alertId === id)),
      getShift: (id) =>
        sendRequest(() => {
          requireActiveDevice();
          return state.shifts.find((shift) => shift.id === id)!;
        }),
      getLocations: (zoneId) =>
        sendRequest(() => state.locations.filter((location) => location.zoneId === zoneId)),
      getHistoryPage: () =>
        sendRequest(() => ({
          alerts: state.alerts.filter((alert) => alert.state === 'resolved'),
          nextCursor: null,
        })),
      // The SDK queues this write while offline, so it does not depend on `isReachable`.
      savePushToken: async (_, pushToken) =>
        updateState({ device: { ...state.device, pushToken } }),
    },
  };

  return {
    backend,
    handlers,
    updateState,
    getState: () => state,
    getRequests: (name: CallableName) =>
      calls.filter((call) => call.name === name).map((call) => call.request),
    failListeners: (error: BackendError) =>
      listeners.forEach((listener) => listener.onError(error)),
  };
}
