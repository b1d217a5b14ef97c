import { applyAccept } from '../../domain/alerts/assignment';
import { createAlert } from '../../domain/alerts/creation';
import { applyDeadline } from '../../domain/alerts/escalation';
import { applyReset, applyResolve } from '../../domain/alerts/resolution';
import { createEvent, type AlertTransition, type SiteState } from '../../domain/alerts/transition';
import type { Alert } from '../../domain/schemas/alert';
import { createRandomGenerator, pickItem, sampleDurationMs } from './random';
import { ZONES, type CallPoint } from './site';

const RESET_PROBABILITY = 0.06;
const NOTE_PROBABILITY = 0.6;
const DELIVERY_DELAY_MS = 400;

const SOURCE_WEIGHTS: Record<CallPoint['source'], number> = { callButton: 8, door: 8, pullCord: 1 };

const WEIGHTED_CALL_POINTS = ZONES.flatMap((zone) =>
  zone.callPoints.flatMap(({ id, name, source, assistanceKind }) =>
    Array.from({ length: SOURCE_WEIGHTS[source] }, () => ({
      zoneId: zone.id,
      locationId: id,
      locationName: name,
      source,
      assistanceKind,
    })),
  ),
);

const NOTES_BY_KIND: Record<string, string[]> = {
  Medication: ['Pain relief given and recorded.', 'Next dose not due yet. Nurse informed.'],
  Repositioning: ['Turned onto left side. Skin checked.', 'Pillows adjusted. Resident settled.'],
  Toileting: ['Helped to toilet.', 'Helped to toilet. Resident settled.'],
  Drink: ['Water jug refilled.', 'Tea made. Fluid chart updated.'],
  Dressing: ['Helped with buttons and shoes.', 'Changed after a spill.'],
  'Help to stand': ['Walked back to room with frame.'],
  Fall: ['No injury found. Hoisted with two staff. Family told.', 'Cord pulled by mistake.'],
  'Feeling unwell': ['Dizzy on standing. Observations normal.', 'Nurse informed.'],
  'Door opened': ['Visitor leaving. Door secured.', 'Resident wanted some air. Walked together.'],
  'Gate opened': ['Delivery. Gate locked again.'],
};

/** Applies each deadline that is due by `at`, and then `applyAction`. Events accumulate. */
function advanceTimeline(
  timeline: AlertTransition,
  siteState: SiteState,
  at: number,
  applyAction: (alert: Alert) => AlertTransition,
): AlertTransition {
  let { alert } = timeline;
  const events = [...timeline.events];
  while (alert.deadlineAt !== null && alert.deadlineAt <= at) {
    const deadlineTransition = applyDeadline(alert, siteState, alert.deadlineAt);
    alert = deadlineTransition.alert;
    events.push(...deadlineTransition.events);
  }
  const actionTransition = applyAction(alert);
  return { alert: actionTransition.alert, events: [...events, ...actionTransition.events] };
}

/** Runs one alert from creation to resolution. `alertId` seeds every random choice. */
export function simulateAlert(
  alertId: string,
  siteState: SiteState,
  createdAt: number,
): AlertTransition {
  const random = createRandomGenerator(alertId);
  const fields = { ...pickItem(random, WEIGHTED_CALL_POINTS), id: alertId, occurredAt: createdAt };
  const shift = pickItem(random, siteState.shifts);

  const created = createAlert(fields, null, siteState, createdAt);
  created.events.push({
    ...createEvent('delivered', shift, createdAt + DELIVERY_DELAY_MS),
    deviceId: shift.deviceId,
  });

  const respondedAt = createdAt + sampleDurationMs(random, 12, 42);
  if (random() < RESET_PROBABILITY) {
    return advanceTimeline(created, siteState, respondedAt, (alert) =>
      applyReset(alert, null, respondedAt),
    );
  }
  const accepted = advanceTimeline(created, siteState, respondedAt, (alert) =>
    applyAccept(alert, shift, siteState.site, respondedAt),
  );

  const resolvedAt = respondedAt + sampleDurationMs(random, 90, 240);
  const notes =
    random() < NOTE_PROBABILITY
      ? pickItem(random, NOTES_BY_KIND[fields.assistanceKind] ?? [])
      : null;
  return advanceTimeline(accepted, siteState, resolvedAt, (alert) =>
    applyResolve(alert, shift, notes, resolvedAt),
  );
}
