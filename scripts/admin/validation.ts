import { z } from 'zod';

/** Invalid input. It is always thrown before the first write. */
export class ValidationError extends Error {
  constructor(...problems: string[]) {
    super(problems.join('\n'));
    this.name = 'ValidationError';
  }
}

function formatIssue(issue: z.core.$ZodIssue): string {
  const path = z.core.toDotPath(issue.path);
  return path ? `${path}: ${issue.message}` : issue.message;
}

/** Returns the parsed `input`, or throws a ValidationError that names every invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    throw new ValidationError(...result.error.issues.map(formatIssue));
  }
  return result.data;
}
