import { z } from 'zod';

import type { Refusal } from '../api/responses';
import { epochMsSchema } from '../schemas/fields';

const MAX_PIN_ATTEMPT_COUNT = 5;
const PIN_LOCK_DURATION_MS = 5 * 60_000;

export const pinLockoutSchema = z.object({
  failedAttemptCount: z.int(),
  unlockAt: epochMsSchema.nullable(),
});
export type PinLockout = z.infer<typeof pinLockoutSchema>;

export const INITIAL_PIN_LOCKOUT: PinLockout = { failedAttemptCount: 0, unlockAt: null };

type LockRefusal = Refusal<'pinEntryLocked', { unlockAt: number; lockDurationMs: number }>;

interface FailedAttempt {
  pinLockout: PinLockout;
  refusal: LockRefusal | Refusal<'invalidPin', { remainingTries: number }>;
}

/** Returns null when PIN entry is allowed. */
export function getLockRefusal({ unlockAt }: PinLockout, now: number): LockRefusal | null {
  if (unlockAt === null || unlockAt <= now) {
    return null;
  }
  return { ok: false, reason: 'pinEntryLocked', unlockAt, lockDurationMs: unlockAt - now };
}

/** Requires that `getLockRefusal` returned null. The count restarts when the lock begins. */
export function recordFailedAttempt(previousLockout: PinLockout, now: number): FailedAttempt {
  const failedAttemptCount = previousLockout.failedAttemptCount + 1;
  const remainingTries = MAX_PIN_ATTEMPT_COUNT - failedAttemptCount;
  const pinLockout =
    remainingTries > 0
      ? { failedAttemptCount, unlockAt: null }
      : { failedAttemptCount: 0, unlockAt: now + PIN_LOCK_DURATION_MS };
  return {
    pinLockout,
    refusal: getLockRefusal(pinLockout, now) ?? { ok: false, reason: 'invalidPin', remainingTries },
  };
}
