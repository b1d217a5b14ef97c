import type { TFunction } from 'i18next';

import type { Alert } from '../../../../domain/schemas/alert';
import type { AlertEvent } from '../../../../domain/schemas/alertEvent';
import type { IconName } from '../../../shared/components/Icon';
import type { TimeFormatter } from '../../../shared/hooks/useTimeFormatter';
import { PRIORITY_ACCENTS, type AccentName } from '../../../shared/theme/accents';
import { SOURCE_ICONS } from '../../../shared/utils/alertIcons';
import { getResolutionText } from '../../../shared/utils/alertText';

/** The hub's own time is shown when it is earlier than `createdAt` by more than this. */
const HUB_DELAY_THRESHOLD_MS = 30_000;

interface TimelineContext {
  t: TFunction;
  formatTime: TimeFormatter;
  alert: Alert;
  shiftId: string;
}

interface EventDescription {
  icon: IconName;
  accent: AccentName;
  title: string;
  subtitle?: string | null;
}

export type TimelineEntry = EventDescription & Pick<AlertEvent, 'id' | 'at'>;

function describeCreation({ t, formatTime, alert }: TimelineContext): EventDescription {
  const occurredAt = alert.occurredAt ?? alert.createdAt;
  const isDelayed = alert.createdAt - occurredAt > HUB_DELAY_THRESHOLD_MS;
  return {
    icon: SOURCE_ICONS[alert.source],
    accent: PRIORITY_ACCENTS[alert.priority],
    title: t(`timeline.created.${alert.source}`),
    subtitle: isDelayed
      ? t('timeline.occurredAt', { time: formatTime(occurredAt, 'second') })
      : alert.senderName,
  };
}

function describeDeliveries(t: TFunction, events: AlertEvent[]): EventDescription {
  const deliveries = events.filter((event) => event.type === 'delivered');
  const namesByDeviceId = new Map(deliveries.map((event) => [event.deviceId, event.actorName]));
  return {
    icon: 'cellphone-check',
    accent: 'neutral',
    title: t('timeline.delivered', { count: namesByDeviceId.size }),
    subtitle: [...namesByDeviceId.values()].filter(Boolean).join(', '),
  };
}

function describeEvent(
  context: TimelineContext,
  event: AlertEvent,
  events: AlertEvent[],
): EventDescription {
  const { t, alert, shiftId } = context;
  const { actorName, escalationLevel: level } = event;
  switch (event.type) {
    case 'created':
      return describeCreation(context);
    case 'delivered':
      return describeDeliveries(t, events);
    case 'repeated':
      return { icon: 'repeat', accent: 'warning', title: t('timeline.repeated') };
    case 'escalated':
      return {
        icon: 'chevron-double-up',
        accent: 'warning',
        title: t('timeline.escalated', { level }),
        subtitle: level ? t(`timeline.escalationTargets.level${level}`) : null,
      };
    case 'accepted':
      return {
        icon: 'walk',
        accent: 'primary',
        title:
          event.shiftId === shiftId
            ? t('alert.acceptedByYou')
            : t('alert.acceptedBy', { name: actorName }),
      };
    case 'released':
      return {
        icon: 'undo',
        accent: 'neutral',
        title: t('timeline.released'),
        subtitle: actorName,
      };
    case 'assistRequested':
      return {
        icon: SOURCE_ICONS.assistance,
        accent: 'danger',
        title: t('timeline.assistRequested'),
        subtitle: actorName,
      };
    case 'reminder':
      return {
        icon: 'clock-alert-outline',
        accent: 'danger',
        title: t('alert.overdue'),
        subtitle: t('timeline.reminder'),
      };
    case 'reset':
      return { icon: 'restore', accent: 'neutral', title: t('alert.reset') };
    case 'resolved':
      return {
        icon: 'check-bold',
        accent: 'primary',
        title:
          alert.resolutionReason === 'reset' ? t('alert.resolved') : getResolutionText(t, alert),
      };
  }
}

/** Returns one entry for each event, except that all deliveries share the first one's entry. */
export function buildTimelineEntries(
  context: TimelineContext,
  events: AlertEvent[],
): TimelineEntry[] {
  const firstDelivery = events.find((event) => event.type === 'delivered');
  return events
    .filter((event) => event.type !== 'delivered' || event === firstDelivery)
    .map((event) => ({ id: event.id, at: event.at, ...describeEvent(context, event, events) }));
}
