/** The part of Timestamp that the Admin SDK and the client SDK have in common. */
interface TimestampLike {
  toMillis: () => number;
}

function isTimestamp(value: object): value is TimestampLike {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}

function decodeValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (isTimestamp(value)) {
    return Math.floor(value.toMillis());
  }
  return Array.isArray(value) ? value.map(decodeValue) : decodeTimestamps(value);
}

/** Copies Firestore document data, with each Timestamp converted to epoch milliseconds. */
export function decodeTimestamps(data: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) => [field, decodeValue(value)]),
  );
}
