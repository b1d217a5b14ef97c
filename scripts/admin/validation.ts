import { z } from 'zod';

/** Invalid input. It is always thrown before the first write. */
export class ValidationError extends Error {
  constructor(...problems: string[]) {
    super(problems.join('\n'));
    this.name = 'ValidationError';
  }
}

/** Returns the parsed `input`, or throws a ValidationError that names every invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  formatPath: (path: PropertyKey[]) => string = z.core.toDotPath,
): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map((issue) => {
    const message = issue.input === undefined ? 'is required' : issue.message;
    return issue.path.length > 0 ? `${formatPath(issue.path)}: ${message}` : message;
  });
  throw new ValidationError(...problems);
}
