import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { alertSchema } from '../../domain/schemas/alert';
import { getPersistOptions } from './persistence';

const alertStateSchema = z.object({
  /** Every open alert of the site, sorted by priority, then age. */
  alerts: z.array(alertSchema),
  /** The server time at which `alerts` was last known to be current. Null with no snapshot. */
  updatedAt: z.number().nullable(),
});
type AlertState = z.infer<typeof alertStateSchema>;

export const useAlertStore = create<AlertState>()(
  persist(
    (): AlertState => ({ alerts: [], updatedAt: null }),
    getPersistOptions('alerts', alertStateSchema),
  ),
);
