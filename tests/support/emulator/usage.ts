import { Firestore, Query, QuerySnapshot, Transaction, WriteBatch } from 'firebase-admin/firestore';
import { mock } from 'node:test';

import { exchangeCustomToken, requireSuccess } from '../../../dev/server/apiClient';
import { buildHubCall, requireAlertId } from './alerts';
import { provisionDevice } from './devices';
import { runCallable, runHubRequest } from './inProcessServer';
import { createStaff, type TestSite } from './sites';

const WRITE_METHOD_NAMES = ['create', 'set', 'update', 'delete'] as const;

export interface Usage {
  readCount: number;
  writeCount: number;
}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Firestore bills one read for a missing document, and one for a query without results. */
function getReadCount(readResult: unknown): number {
  if (readResult instanceof QuerySnapshot) {
    return Math.max(1, readResult.size);
  }
  return Array.isArray(readResult) ? readResult.length : 1;
}

/** Counts the Admin SDK's reads and writes during `operation`. The emulator reports neither. */
export async function countUsage<Result>(
  operation: () => Promise<Result>,
): Promise<Usage & { result: Result }> {
  // DocumentReference reads through Firestore.getAll, and every write goes through a WriteBatch.
  const readSpies = [
    mock.method(Firestore.prototype, 'getAll'),
    mock.method(Query.prototype, 'get'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];
  const writeSpies = WRITE_METHOD_NAMES.map((name) => mock.method(WriteBatch.prototype, name));
  // Keeps the functions' info logs out of the report.
  mock.method(process.stdout, 'write', () => true);
  try {
    const result = await operation();
    const readResults = await Promise.all(
      readSpies.flatMap((spy) => spy.mock.calls.map((call): unknown => call.result)),
    );
    return {
      result,
      readCount: sumValues(readResults.map(getReadCount)),
      writeCount: sumValues(writeSpies.map((spy) => spy.mock.callCount())),
    };
  } finally {
    mock.reset();
  }
}

/** Runs a sign-in and one alert at `site`. Returns the documents that each operation reads. */
export async function countOperationReads(site: TestSite): Promise<Record<string, number>> {
  const { deviceCredential } = await provisionDevice(site, { zoneIds: [site.zoneA.id] });
  const { pin } = await createStaff(site);

  const signIn = await countUsage(() => runCallable('signInWithPin', { deviceCredential, pin }));
  const { idToken } = await exchangeCustomToken(requireSuccess(signIn.result).customToken);
  const ingest = await countUsage(() => runHubRequest(site, buildHubCall(site)));
  const request = { alertId: requireAlertId(ingest.result) };
  const accept = await countUsage(() => runCallable('acceptAlert', request, idToken));
  const resolve = await countUsage(() => runCallable('resolveAlert', request, idToken));
  requireSuccess(accept.result);
  requireSuccess(resolve.result);
  return {
    signInWithPin: signIn.readCount,
    ingest: ingest.readCount,
    acceptAlert: accept.readCount,
    resolveAlert: resolve.readCount,
  };
}
