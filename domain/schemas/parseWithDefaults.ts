import type { z } from 'zod';

export interface ParseResult<Value> {
  value: Value;
  /** The fields that were missing or invalid and took their default. */
  defaultedFields: string[];
}

/** Parses a stored document, replacing each missing or invalid field with its default. */
export function parseWithDefaults<Value extends object>(
  schema: z.ZodType<Value>,
  defaults: Value,
  data: Record<string, unknown>,
): ParseResult<Value> {
  const result = schema.safeParse(data);
  if (result.success) {
    return { value: result.data, defaultedFields: [] };
  }
  const defaultedFields = [...new Set(result.error.issues.map((issue) => String(issue.path[0])))];
  const validEntries = Object.entries(data).filter(([field]) => !defaultedFields.includes(field));
  const value = schema.parse({ ...defaults, ...Object.fromEntries(validEntries) });
  return { value, defaultedFields };
}
