import { z } from 'zod';

import { deviceKindSchema, idSchema, MAX_NOTE_LENGTH, periodSchema } from '../schemas/fields';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
export const DND_DURATIONS_MIN = [15, 30, 60] as const;
export type DndDurationMin = (typeof DND_DURATIONS_MIN)[number];

const MAX_ZONE_COUNT = 200;

export const pinSchema = z
  .string()
  .regex(
    new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`),
    `must be a string of ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`,
  );

const deviceCredentialSchema = z.string().min(1).max(256);

/** Trimmed. An absent or blank note becomes null. */
const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH)
  .nullish()
  .transform((note) => note || null);

const emptyRequestSchema = z.object({});
const alertRequestSchema = z.object({ alertId: idSchema });
const periodRequestSchema = z.object({ period: periodSchema });

/** Optional arguments accept null, because the Functions client encodes undefined as null. */
export const requestSchemas = {
  registerDevice: z.object({
    provisioningToken: z.string().min(1).max(256),
    serverUrl: z.string().min(1).max(2048),
    siteId: idSchema.nullish(),
    deviceKind: deviceKindSchema.nullish(),
  }),
  signInDevice: z.object({ deviceCredential: deviceCredentialSchema }),
  setZones: z.object({ zoneIds: z.array(idSchema).max(MAX_ZONE_COUNT) }),
  signInWithPin: z.object({ deviceCredential: deviceCredentialSchema, pin: pinSchema }),
  endShift: emptyRequestSchema,
  startDnd: z.object({ durationMin: z.literal(DND_DURATIONS_MIN) }),
  endDnd: emptyRequestSchema,
  acceptAlert: alertRequestSchema,
  releaseAlert: alertRequestSchema,
  resolveAlert: z.object({ alertId: idSchema, notes: noteSchema }),
  requestAssistance: z
    .object({
      alertId: idSchema.nullish(),
      zoneId: idSchema.nullish(),
      locationId: idSchema.nullish(),
      note: noteSchema,
    })
    .refine((request) => Boolean(request.alertId ?? request.zoneId), {
      path: ['zoneId'],
      message: 'is required when alertId is absent',
    }),
  joinAssistance: z.object({ requestId: idSchema }),
  ackDelivered: alertRequestSchema,
  getResponseSummary: periodRequestSchema,
  exportAlertsCsv: periodRequestSchema,
};

export type CallableName = keyof typeof requestSchemas;

/** The arguments that a client sends. */
export type ApiRequest<Name extends CallableName> = z.input<(typeof requestSchemas)[Name]>;

/** The arguments that a handler receives, after validation. */
export type ParsedRequest<Name extends CallableName> = z.output<(typeof requestSchemas)[Name]>;
