import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getPersistOptions } from './persistence';

const preferencesSchema = z.object({
  spokenAlerts: z.boolean(),
  wifiWarning: z.boolean(),
  reminderOn: z.boolean(),
  boardToneOn: z.boolean(),
  /** Separates "whole site" from "not set up", which both have no `zoneIds`. */
  isBoardConfigured: z.boolean(),
});
type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferenceStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      spokenAlerts: false,
      wifiWarning: false,
      reminderOn: true,
      boardToneOn: true,
      isBoardConfigured: false,
    }),
    getPersistOptions('preferences', preferencesSchema),
  ),
);
