import type { ReactNode } from 'react';

import { useClockValue } from '../hooks/useClockValue';

interface ClockTextProps {
  getText: (now: number) => string;
}

/** A string that follows the server time. Put it inside a text component: a tick renders only it. */
export function ClockText({ getText }: ClockTextProps): ReactNode {
  return useClockValue(getText);
}
