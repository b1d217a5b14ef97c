/** Resolves with `value` after `delayMs` on the fake clock. */
export function resolveAfter<const Value>(delayMs: number, value: Value) {
  return new Promise<Value>((resolve) => setTimeout(() => resolve(value), delayMs));
}
