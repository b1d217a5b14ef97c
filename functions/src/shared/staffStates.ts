import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema } from '../../../domain/schemas/fields';
import { getDocumentRef, readDocument } from './documents';

/** One server-only document for each staff member, which transactions read instead of a query. */
const staffStateSchema = z.object({
  latestShiftId: idSchema,
  /** That shift's assistance alerts that were unaccepted at its latest request. */
  assistanceAlertIds: z.array(idSchema),
});
type StaffState = z.infer<typeof staffStateSchema>;

export function readStaffState(
  staffId: string,
  transaction: Transaction,
): Promise<StaffState | null> {
  return readDocument(staffStateSchema, 'staffStates', staffId, transaction);
}

export function writeStaffState(
  transaction: Transaction,
  staffId: string,
  staffState: StaffState,
): void {
  transaction.set(getDocumentRef('staffStates', staffId), staffState);
}
