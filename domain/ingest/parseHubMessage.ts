import { parseISO } from 'date-fns';
import { z } from 'zod';

import { formatValidationError } from '../api/formatValidationError';
import { DEFAULT_ASSISTANCE_KINDS } from '../schemas/alert';
import { alertSourceSchema, idSchema, type AlertSource } from '../schemas/fields';

const MAX_ASSISTANCE_KIND_LENGTH = 120;

// parseISO reads a time without an offset as local time, so the offset is checked first. The year
// starts with 1 or 2, which keeps the value in the range of a Firestore Timestamp.
const TIME_WITH_OFFSET_PATTERN = /^[12][\d-]{7,9}T[\d:.,]+(Z|[+-]\d{2}(:?\d{2})?)$/;

export interface HubCall {
  type: 'call';
  locationId: string;
  source: AlertSource;
  assistanceKind: string;
  occurredAt: number | null;
}

export interface HubReset {
  type: 'reset';
  locationId: string;
  occurredAt: number | null;
}

export type HubMessageResult =
  | { ok: true; siteId: string | null; message: HubCall | HubReset; warnings: string[] }
  | { ok: false; error: string };

/** A usable value, with a warning when it differs from the value that the hub sent. */
interface ParsedField<Value> {
  value: Value;
  warning?: string;
}

const bodySchema = z.looseObject({ siteId: z.string().nullish(), locationId: idSchema });

function parseSource(text: string): ParsedField<AlertSource> {
  const sources = alertSourceSchema.options;
  const value = sources.find((source) => source.toLowerCase() === text.trim().toLowerCase());
  if (!value) {
    const warning = `source: must be one of ${sources.join(', ')}; stored callButton`;
    return { value: 'callButton', warning };
  }
  return { value };
}

function parseAssistanceKind(input: unknown, source: AlertSource): ParsedField<string> {
  const text = typeof input === 'string' ? input.trim().toWellFormed() : '';
  if (text === '') {
    const value = DEFAULT_ASSISTANCE_KINDS[source];
    return { value, warning: `assistanceKind: must be a non-empty string; stored "${value}"` };
  }
  const characters = [...text];
  if (characters.length > MAX_ASSISTANCE_KIND_LENGTH) {
    return {
      value: characters.slice(0, MAX_ASSISTANCE_KIND_LENGTH).join(''),
      warning: `assistanceKind: truncated to ${MAX_ASSISTANCE_KIND_LENGTH} characters`,
    };
  }
  return { value: text };
}

function parseOccurredAt(input: unknown): ParsedField<number | null> {
  const hasOffset = typeof input === 'string' && TIME_WITH_OFFSET_PATTERN.test(input);
  const value = hasOffset ? parseISO(input).getTime() : NaN;
  if (Number.isNaN(value)) {
    return { value: null, warning: 'occurredAt: must be ISO 8601 with an offset; ignored' };
  }
  return { value };
}

function getWarnings(fields: ParsedField<unknown>[]): string[] {
  return fields.flatMap((field) => field.warning ?? []);
}

/** Refuses a body only when it identifies no call. Any other defect becomes a warning. */
export function parseHubMessage(input: unknown): HubMessageResult {
  const result = bodySchema.safeParse(input);
  if (!result.success) {
    return { ok: false, error: formatValidationError(result.error, 'body') };
  }
  const { siteId = null, locationId, ...body } = result.data;
  const occurredAt = parseOccurredAt(body.occurredAt);

  if (body.reset === true) {
    const hasOccurredAt = body.occurredAt !== undefined && body.occurredAt !== null;
    return {
      ok: true,
      siteId,
      message: { type: 'reset', locationId, occurredAt: occurredAt.value },
      warnings: hasOccurredAt ? getWarnings([occurredAt]) : [],
    };
  }

  if (typeof body.source !== 'string' || body.source.trim() === '') {
    return { ok: false, error: 'source: must be a non-empty string unless reset is true' };
  }
  const source = parseSource(body.source);
  const assistanceKind = parseAssistanceKind(body.assistanceKind, source.value);
  return {
    ok: true,
    siteId,
    message: {
      type: 'call',
      locationId,
      source: source.value,
      assistanceKind: assistanceKind.value,
      occurredAt: occurredAt.value,
    },
    warnings: getWarnings([source, assistanceKind, occurredAt]),
  };
}
