import type { CallableName } from '../../domain/api/requests';
import { acceptAlert } from './alerts/acceptAlert';
import { ackDelivered } from './alerts/ackDelivered';
import { releaseAlert } from './alerts/releaseAlert';
import { resolveAlert } from './alerts/resolveAlert';
import { joinAssistance } from './assistance/joinAssistance';
import { requestAssistance } from './assistance/requestAssistance';
import { registerDevice } from './devices/registerDevice';
import { setZones } from './devices/setZones';
import { signInDevice } from './devices/signInDevice';
import { exportAlertsCsv } from './reports/exportAlertsCsv';
import { getResponseSummary } from './reports/getResponseSummary';
import { createCallableFactory, type Callable } from './shared/callable';
import {
  authenticateDevice,
  authenticateLead,
  authenticateShift,
  skipAuthentication,
} from './shared/callers';
import type { DeadlineScheduler } from './shared/deadlineScheduler';
import { endDnd, startDnd } from './shifts/dnd';
import { endShift } from './shifts/endShift';
import { PIN_PEPPER, signInWithPin } from './shifts/signInWithPin';

export type Callables = { [Name in CallableName]: Callable<Name> };

// A report holds every alert of its period in memory: about 90 MB for 5,000 alerts.
const REPORT_OPTIONS = { memory: '512MiB' } as const;

/** Pairs each handler with the token that its caller needs. */
export function createCallables(scheduler: DeadlineScheduler): Callables {
  const defineCallable = createCallableFactory(scheduler);
  return {
    registerDevice: defineCallable('registerDevice', skipAuthentication, registerDevice),
    signInDevice: defineCallable('signInDevice', skipAuthentication, signInDevice),
    signInWithPin: defineCallable('signInWithPin', skipAuthentication, signInWithPin, {
      secrets: [PIN_PEPPER],
    }),
    setZones: defineCallable('setZones', authenticateDevice, setZones),
    ackDelivered: defineCallable('ackDelivered', authenticateDevice, ackDelivered),
    acceptAlert: defineCallable('acceptAlert', authenticateShift, acceptAlert, { minInstances: 1 }),
    releaseAlert: defineCallable('releaseAlert', authenticateShift, releaseAlert),
    resolveAlert: defineCallable('resolveAlert', authenticateShift, resolveAlert),
    requestAssistance: defineCallable('requestAssistance', authenticateShift, requestAssistance),
    joinAssistance: defineCallable('joinAssistance', authenticateShift, joinAssistance),
    startDnd: defineCallable('startDnd', authenticateShift, startDnd),
    endDnd: defineCallable('endDnd', authenticateShift, endDnd),
    endShift: defineCallable('endShift', authenticateShift, endShift),
    getResponseSummary: defineCallable(
      'getResponseSummary',
      authenticateLead,
      getResponseSummary,
      REPORT_OPTIONS,
    ),
    exportAlertsCsv: defineCallable(
      'exportAlertsCsv',
      authenticateLead,
      exportAlertsCsv,
      REPORT_OPTIONS,
    ),
  };
}
