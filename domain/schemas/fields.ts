import { z } from 'zod';

export const MAX_NOTE_LENGTH = 500;

// The range of a Firestore Timestamp.
const MIN_TIMESTAMP_MS = Date.parse('0001-01-01T00:00:00Z');
const MAX_TIMESTAMP_MS = Date.parse('9999-12-31T23:59:59Z');

/** A Firestore document id. Excludes "/" and the reserved `__name__` form. */
export const idSchema = z
  .string()
  .regex(
    /^[A-Za-z0-9][\w.:-]{0,127}$/,
    'must be 1 to 128 letters, digits, "_", "-", "." or ":", starting with a letter or digit',
  );

/** A time in epoch milliseconds. Firestore stores it as a Timestamp. */
export const epochMsSchema = z.number().min(MIN_TIMESTAMP_MS).max(MAX_TIMESTAMP_MS);

export const themeNameSchema = z.enum(['light', 'dark', 'highContrast']);
export type ThemeName = z.infer<typeof themeNameSchema>;

export const roleSchema = z.enum(['carer', 'nurse', 'lead']);

export const deviceKindSchema = z.enum(['handheld', 'display']);
export type DeviceKind = z.infer<typeof deviceKindSchema>;

export const alertSourceSchema = z.enum(['callButton', 'pullCord', 'door', 'assistance']);
export type AlertSource = z.infer<typeof alertSourceSchema>;

/** 1 is the highest priority. */
export const prioritySchema = z.literal([1, 2, 3]);
export type Priority = z.infer<typeof prioritySchema>;

export const periodSchema = z.enum(['today', 'week']);
export type Period = z.infer<typeof periodSchema>;
