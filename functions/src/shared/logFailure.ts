import * as logger from 'firebase-functions/logger';

/** Awaits `operation` and logs a rejection, for work whose failure must not stop other work. */
export async function logFailure(
  operation: Promise<unknown>,
  message: string,
  fields: Record<string, string>,
): Promise<void> {
  try {
    await operation;
  } catch (error) {
    logger.error(message, error, fields);
  }
}
