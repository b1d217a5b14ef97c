import type { CallPoint, SeedZone } from '../../seed/site';
import { requestJson, runAction, showStatus } from './actions';
import { createElement, getElement } from './dom';

const SAMPLE_LOCATION_IDS = ['room-7', 'room-12-bathroom', 'garden-door'];

const CALL_LABELS: Record<CallPoint['source'], string> = {
  callButton: 'Call',
  pullCord: 'Pull cord',
  door: 'Open',
};

async function raiseSampleAlerts(): Promise<void> {
  showStatus('Raising alerts…');
  for (const locationId of SAMPLE_LOCATION_IDS) {
    await requestJson('/api/calls', { locationId });
  }
  showStatus(`Raised ${SAMPLE_LOCATION_IDS.length} alerts in the zones of Phone 1`);
}

async function raiseAlert({ id, name }: CallPoint): Promise<void> {
  await requestJson('/api/calls', { locationId: id });
  showStatus(`${name}: alert raised`);
}

async function resetCallPoint({ id, name }: CallPoint): Promise<void> {
  const { resolvedAlertIds } = await requestJson<{ resolvedAlertIds: string[] }>('/api/resets', {
    locationId: id,
  });
  showStatus(`${name}: ${resolvedAlertIds.length > 0 ? 'alert cleared' : 'no waiting alert'}`);
}

function createCallPointRow(callPoint: CallPoint): HTMLElement {
  const { name, source, assistanceKind } = callPoint;
  return createElement(
    'li',
    {},
    createElement(
      'span',
      { className: 'row-label' },
      name,
      createElement('small', {}, assistanceKind),
    ),
    createElement('button', {
      className: `button call ${source === 'pullCord' ? 'urgent' : 'standard'}`,
      textContent: CALL_LABELS[source],
      ariaLabel: `${CALL_LABELS[source]}: ${name}`,
      onclick: () => runAction(() => raiseAlert(callPoint)),
    }),
    createElement('button', {
      className: 'button',
      textContent: 'Reset',
      ariaLabel: `Reset: ${name}`,
      onclick: () => runAction(() => resetCallPoint(callPoint)),
    }),
  );
}

export function renderCallPoints(zones: SeedZone[]): void {
  const zoneSelect = getElement<HTMLSelectElement>('zone');
  const list = getElement('call-points');

  function renderSelectedZone(): void {
    const callPoints = zones[zoneSelect.selectedIndex]?.callPoints ?? [];
    list.replaceChildren(...callPoints.map(createCallPointRow));
    list.scrollTop = 0;
  }

  zoneSelect.append(...zones.map((zone) => new Option(zone.name)));
  zoneSelect.onchange = renderSelectedZone;
  renderSelectedZone();
  getElement('raise-samples').onclick = () => runAction(raiseSampleAlerts);
}
