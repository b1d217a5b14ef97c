import type { TFunction } from 'i18next';

import {
  DEFAULT_ASSISTANCE_KINDS,
  UNKNOWN_LOCATION_NAME,
  type Alert,
} from '../../../domain/schemas/alert';

export const DETAIL_SEPARATOR = ' · ';

/** Joins the parts that have text, without repeating one. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return [...new Set(parts.filter(Boolean))].join(DETAIL_SEPARATOR);
}

export function getLocationText(t: TFunction, alert: Alert): string {
  return alert.locationName === UNKNOWN_LOCATION_NAME
    ? joinDetails([t('alert.unknownLocation'), alert.locationId])
    : alert.locationName;
}

export function getKindText(t: TFunction, alert: Alert): string {
  if (alert.senderName && alert.state !== 'resolved') {
    return t('alert.needsHelp', { name: alert.senderName });
  }
  const isDefaultKind = alert.assistanceKind === DEFAULT_ASSISTANCE_KINDS[alert.source];
  return isDefaultKind ? t(`sources.${alert.source}`) : alert.assistanceKind;
}

export function getPriorityText(t: TFunction, alert: Alert): string {
  return t(`priorities.priority${alert.priority}`);
}

export function getSummaryText(t: TFunction, alert: Alert): string {
  return joinDetails([getLocationText(t, alert), getKindText(t, alert)]);
}

export function getSpokenText(t: TFunction, alert: Alert): string {
  return [getPriorityText(t, alert), getLocationText(t, alert), getKindText(t, alert)].join(' – ');
}

export function getResolutionText(t: TFunction, alert: Alert): string {
  if (alert.resolutionReason === 'reset' || alert.resolutionReason === 'cancelled') {
    return t(`alert.${alert.resolutionReason}`);
  }
  return alert.resolvedByName
    ? t('alert.resolvedBy', { name: alert.resolvedByName })
    : t('alert.resolved');
}

/** `viewerShiftId` is null on a board. */
export function getStateText(t: TFunction, alert: Alert, viewerShiftId: string | null): string {
  switch (alert.state) {
    case 'new':
      return t('alert.new');
    case 'escalated':
      return t('alert.escalated', { level: alert.escalationLevel });
    case 'accepted':
      return viewerShiftId !== null && alert.acceptedByShiftId === viewerShiftId
        ? t('alert.acceptedByYou')
        : t('alert.acceptedBy', { name: alert.acceptedByName });
    case 'resolved':
      return getResolutionText(t, alert);
  }
}
