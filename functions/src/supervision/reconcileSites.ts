import { z } from 'zod';

import { idSchema } from '../../../domain/schemas/fields';
import { shiftSchema } from '../../../domain/schemas/shift';
import { reconcileAlerts } from '../escalation/reconcileAlerts';
import type { DeadlineScheduler } from '../shared/deadlineScheduler';
import { parseDocuments } from '../shared/documents';
import { logFailure } from '../shared/logFailure';
import { getOpenAlertsQuery, getOpenShiftsQuery } from '../shared/sites';
import { superviseShift } from './superviseShift';

const alertSiteSchema = z.object({ siteId: idSchema });

async function superviseShifts(scheduler: DeadlineScheduler): Promise<void> {
  const snapshot = await getOpenShiftsQuery().get();
  await Promise.all(
    parseDocuments(shiftSchema, snapshot.docs).map((shift) =>
      logFailure(superviseShift(scheduler, shift), 'Failed to supervise a shift', {
        shiftId: shift.id,
      }),
    ),
  );
}

/** Applies what no request triggers: lost tasks, missed heartbeats and admin console changes. */
export async function reconcileSites(scheduler: DeadlineScheduler): Promise<void> {
  // Shifts come first, because their reachability decides the coverage of alerts.
  await superviseShifts(scheduler);

  const snapshot = await getOpenAlertsQuery().select('siteId').get();
  const siteIds = new Set(
    parseDocuments(alertSiteSchema, snapshot.docs).map(({ siteId }) => siteId),
  );
  await Promise.all([...siteIds].map((siteId) => reconcileAlerts(scheduler, siteId)));
}
