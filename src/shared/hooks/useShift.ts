import { createContext, use } from 'react';

import { isOnDnd } from '../../../domain/coverage';
import type { Shift } from '../../../domain/schemas/shift';
import { useClockValue } from './useClockValue';

/** The navigator provides the open shift, and unmounts its screens when the shift ends. */
export const ShiftContext = createContext<Shift | null>(null);

export function useShift(): Shift {
  const shift = use(ShiftContext);
  if (!shift) {
    throw new Error('useShift requires an open shift in ShiftContext; received null');
  }
  return shift;
}

/** Returns when the shift's DND ends, or null when DND is off or has expired. */
export function useActiveDndUntil(): number | null {
  const shift = useShift();
  return useClockValue((now) => isOnDnd(shift, now)) ? shift.dndUntil : null;
}
