import type { z } from 'zod';

const MAX_ISSUE_COUNT = 5;

/**
 * Names each invalid field without its value, which may be a secret.
 *
 * @param rootName The name to use when the input as a whole is invalid.
 */
export function formatValidationError(error: z.ZodError, rootName: string): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || rootName}: ${issue.message}`)
    .join('; ');
}
