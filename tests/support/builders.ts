import { ALERT_DEFAULTS, type Alert } from '../../domain/schemas/alert';
import type { AlertEvent } from '../../domain/schemas/alertEvent';
import type { Device } from '../../domain/schemas/device';
import type { Shift } from '../../domain/schemas/shift';
import { SITE_DEFAULTS, type Site, type Zone } from '../../domain/schemas/site';

/** A Wednesday, 10:00:00 UTC. */
export const NOW = Date.UTC(2027, 0, 6, 10);

export const ZONE_A: Zone = { id: 'zone-a', siteId: 'site-1', name: 'Maple Wing' };
export const ZONE_B: Zone = { id: 'zone-b', siteId: 'site-1', name: 'Garden' };

export function buildSite(overrides: Partial<Site> = {}): Site {
  return { ...SITE_DEFAULTS, id: 'site-1', name: 'Willow Court', language: 'en', ...overrides };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: 'device-1',
    siteId: 'site-1',
    kind: 'handheld',
    name: 'Phone 1',
    zoneIds: [ZONE_A.id],
    pushToken: null,
    openShiftId: null,
    registeredAt: NOW,
    revokedAt: null,
    ...overrides,
  };
}

export function buildShift(overrides: Partial<Shift> = {}): Shift {
  return {
    id: 'shift-1',
    siteId: 'site-1',
    staffId: 'staff-1',
    deviceId: 'device-1',
    displayName: 'Maya Okafor',
    role: 'carer',
    languageOverride: null,
    themeOverride: null,
    zoneIds: [ZONE_A.id],
    acceptedAlertIds: [],
    startedAt: NOW,
    dndUntil: null,
    unreachableSince: null,
    endedAt: null,
    endReason: null,
    ...overrides,
  };
}

export function buildColleagueShift(overrides: Partial<Shift> = {}): Shift {
  return buildShift({
    id: 'shift-2',
    staffId: 'staff-2',
    deviceId: 'device-2',
    displayName: 'Tom Reyes',
    ...overrides,
  });
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    ...ALERT_DEFAULTS,
    id: 'alert-1',
    siteId: 'site-1',
    zoneId: ZONE_A.id,
    locationId: 'location-1',
    locationName: 'Room 12 bathroom',
    source: 'pullCord',
    assistanceKind: 'Fall',
    priority: 1,
    createdAt: NOW,
    deadlineAt: NOW + 60_000,
    ...overrides,
  };
}

export function buildAcceptedAlert(shift: Shift, overrides: Partial<Alert> = {}): Alert {
  return buildAlert({
    state: 'accepted',
    createdAt: NOW - 30_000,
    acceptedAt: NOW,
    responseTimeSec: 30,
    firstAcceptedByStaffId: shift.staffId,
    firstAcceptedByName: shift.displayName,
    assignedAt: NOW,
    acceptedByShiftId: shift.id,
    acceptedByName: shift.displayName,
    deadlineAt: NOW + 600_000,
    ...overrides,
  });
}

export function buildAlertEvent(overrides: Partial<AlertEvent> = {}): AlertEvent {
  return {
    id: 'event-1',
    alertId: 'alert-1',
    type: 'created',
    at: NOW,
    shiftId: null,
    actorName: null,
    deviceId: null,
    escalationLevel: null,
    ...overrides,
  };
}

export function buildResolvedAlert(shift: Shift, overrides: Partial<Alert> = {}): Alert {
  return buildAcceptedAlert(shift, {
    state: 'resolved',
    deadlineAt: null,
    resolvedAt: NOW + 210_000,
    resolveTimeSec: 240,
    resolvedByStaffId: shift.staffId,
    resolvedByName: shift.displayName,
    resolutionReason: 'staff',
    ...overrides,
  });
}
