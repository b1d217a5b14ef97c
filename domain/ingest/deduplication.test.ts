import { buildAlert, NOW } from '../../tests/support/builders';
import {
  findRepeatedAlert,
  findRetriedCall,
  MAX_RECENT_CALL_COUNT,
  recordCall,
} from './deduplication';

const call = { source: 'pullCord', assistanceKind: 'Fall', occurredAt: NOW };
const recentCalls = recordCall([], call, 'alert-1', NOW);

describe('findRetriedCall', () => {
  it('matches the same call for 5 minutes', () => {
    expect(findRetriedCall(recentCalls, call, NOW + 300_000).alertId).toBe('alert-1');
  });

  it('does not match after 5 minutes', () => {
    expect(findRetriedCall(recentCalls, call, NOW + 300_001)).toBeUndefined();
  });

  it.each([{ source: 'door' }, { assistanceKind: 'Toilet' }, { occurredAt: NOW + 1 }])(
    'does not match a call with %j',
    (overrides) => {
      expect(findRetriedCall(recentCalls, { ...call, ...overrides }, NOW)).toBeUndefined();
    },
  );
});

describe('findRepeatedAlert', () => {
  it.each(['new', 'escalated'])('matches an alert that is %s', (state) => {
    const alert = buildAlert({ state });

    expect(findRepeatedAlert([alert], call)).toBe(alert);
  });

  it.each([
    { state: 'accepted' },
    { state: 'resolved' },
    { source: 'door' },
    { assistanceKind: 'Toilet' },
  ])('does not match an alert with %j', (overrides) => {
    expect(findRepeatedAlert([buildAlert(overrides)], call)).toBeUndefined();
  });
});

describe('recordCall', () => {
  it('does not record a call without occurredAt', () => {
    expect(recordCall([], { ...call, occurredAt: null }, 'alert-1', NOW)).toEqual([]);
  });

  it('removes calls that are over 5 minutes old', () => {
    expect(recordCall(recentCalls, call, 'alert-2', NOW + 300_001)).toMatchObject([
      { alertId: 'alert-2' },
    ]);
  });

  it('keeps the newest MAX_RECENT_CALL_COUNT calls', () => {
    const fullList = Array(MAX_RECENT_CALL_COUNT).fill(recentCalls[0]);

    const nextCalls = recordCall(fullList, call, 'alert-2', NOW);

    expect(nextCalls).toHaveLength(MAX_RECENT_CALL_COUNT);
    expect(nextCalls.at(-1).alertId).toBe('alert-2');
  });
});
