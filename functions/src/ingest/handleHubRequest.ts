import type { Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { parseHubMessage, type HubMessageResult } from '../../../domain/ingest/parseHubMessage';
import { idSchema } from '../../../domain/schemas/fields';
import { locationSchema } from '../../../domain/schemas/site';
import type { DeadlineScheduler } from '../shared/deadlineScheduler';
import { readDocument } from '../shared/documents';
import { hashSecret } from '../shared/hashes';
import { ingestCall } from './ingestCall';
import { ingestReset } from './ingestReset';

const MAX_BODY_BYTES = 16 * 1024;

// `path` keeps the function name when the request arrives through the run.app URL or a rewrite.
const INGEST_PATH_PATTERN = /^(\/alerts)?\/ingest\/?$/;

const hubKeySchema = z.object({ siteId: idSchema });

type HubRequest = Pick<Request, 'method' | 'path' | 'headers' | 'rawBody'>;

interface HubResponse {
  status: number;
  body:
    | { alertId: string; warnings: string[] }
    | { resolvedAlertIds: string[]; warnings?: string[] }
    | { error: string };
}

function refuseRequest(status: number, error: string, siteId?: string): HubResponse {
  logger.warn('Refused a hub request', { status, error, siteId });
  return { status, body: { error } };
}

/** Returns null when the header holds no known hub key. */
async function readHubSiteId(authorization = ''): Promise<string | null> {
  const hubKey = /^Bearer +(.+)$/i.exec(authorization)?.[1];
  const document = hubKey ? await readDocument(hubKeySchema, 'hubKeys', hashSecret(hubKey)) : null;
  return document?.siteId ?? null;
}

/** Parses `rawBody`, so that a wrong or missing Content-Type does not lose a call. */
function parseBody(rawBody: Buffer): HubMessageResult {
  let body: unknown;
  try {
    body = JSON.parse(new TextDecoder().decode(rawBody));
  } catch {
    return { ok: false, error: 'body: must be valid JSON' };
  }
  return parseHubMessage(body);
}

/** Handles `POST /alerts/ingest`. Status 200 means that the change is committed. */
export async function handleHubRequest(
  scheduler: DeadlineScheduler,
  { method, path, headers, rawBody = Buffer.alloc(0) }: HubRequest,
): Promise<HubResponse> {
  if (!INGEST_PATH_PATTERN.test(path)) {
    return refuseRequest(404, 'path: must be /alerts/ingest');
  }
  if (method !== 'POST') {
    return refuseRequest(405, `method: must be POST; received ${method}`);
  }
  if (rawBody.length > MAX_BODY_BYTES) {
    const error = `body: must be at most ${MAX_BODY_BYTES} bytes; received ${rawBody.length}`;
    return refuseRequest(413, error);
  }

  const parsedBody = parseBody(rawBody);
  const [siteId, location] = await Promise.all([
    readHubSiteId(headers.authorization),
    parsedBody.ok ? readDocument(locationSchema, 'locations', parsedBody.message.locationId) : null,
  ]);
  if (siteId === null) {
    return refuseRequest(401, 'Authorization: must be "Bearer <hub key>" with a known hub key');
  }
  if (!parsedBody.ok) {
    return refuseRequest(400, parsedBody.error, siteId);
  }
  if (parsedBody.siteId !== null && parsedBody.siteId !== siteId) {
    return refuseRequest(403, 'siteId: must be the site of the hub key', siteId);
  }

  const { message, warnings } = parsedBody;
  const { locationId } = message;
  if (message.type === 'reset') {
    const resolvedAlertIds = await ingestReset(scheduler, siteId, message);
    logger.info('Ingested a reset', { siteId, locationId, resolvedAlertIds, warnings });
    const body = warnings.length > 0 ? { resolvedAlertIds, warnings } : { resolvedAlertIds };
    return { status: 200, body };
  }
  const { alertId, isLocationKnown } = await ingestCall(scheduler, siteId, message, location);
  if (!isLocationKnown) {
    warnings.push(`locationId: ${locationId} is unknown at this site; raised site-wide`);
  }
  logger.info('Ingested a call', { siteId, locationId, alertId, warnings });
  return { status: 200, body: { alertId, warnings } };
}
