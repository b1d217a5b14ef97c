import { NOW } from '../../tests/support/builders';
import { getLockRefusal, INITIAL_PIN_LOCKOUT, recordFailedAttempt } from './pinLockout';

const fifthAttempt = recordFailedAttempt({ failedAttemptCount: 4, unlockAt: null }, NOW);

it('leaves 4 tries after the first failed attempt', () => {
  const { refusal } = recordFailedAttempt(INITIAL_PIN_LOCKOUT, NOW);

  expect(refusal).toEqual({ ok: false, reason: 'invalidPin', remainingTries: 4 });
});

it('locks for 5 minutes on the fifth failed attempt', () => {
  expect(fifthAttempt.refusal).toMatchObject({ reason: 'pinEntryLocked', unlockAt: NOW + 300_000 });
});

it('reports the remaining duration of the lock', () => {
  expect(getLockRefusal(fifthAttempt.pinLockout, NOW + 299_000).lockDurationMs).toBe(1000);
});

it('unlocks at unlockAt', () => {
  expect(getLockRefusal(fifthAttempt.pinLockout, NOW + 300_000)).toBeNull();
});

it('restarts the count after the lock', () => {
  const { refusal } = recordFailedAttempt(fifthAttempt.pinLockout, NOW + 300_000);

  expect(refusal.remainingTries).toBe(4);
});
