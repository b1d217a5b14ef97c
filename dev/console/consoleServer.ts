import { build } from 'esbuild';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { createServer } from 'node:http';
import path from 'node:path';
import { z } from 'zod';

import { deviceKindSchema } from '../../domain/schemas/fields';
import { raiseAlert, resetCallPoint } from '../seed/hub';
import { SITE, ZONES } from '../seed/site';
import { TEST_STAFF } from '../seed/staff';
import { getErrorMessage } from '../server/lifecycle';
import { BUILD_DIRECTORY } from '../server/paths';
import { bindServer, CONSOLE_PORT } from '../server/ports';
import type { ConsoleSite } from './api';
import { issueProvisioningCode, provisionPreviewDevices } from './previewDevices';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'console');
const LOCATION_IDS = ZONES.flatMap((zone) => zone.callPoints.map(({ id }) => id));

const locationRequestSchema = z.object({
  locationId: z.enum(LOCATION_IDS, `must be a location of ${SITE.id}`),
});
const codeRequestSchema = z.object({ kind: deviceKindSchema });

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (error instanceof z.ZodError) {
    response.status(400).json({ error: z.prettifyError(error) });
  } else {
    response.status(500).json({ error: getErrorMessage(error) });
  }
};

function createApp(site: ConsoleSite, devHost: string): Express {
  const app = express();
  app.use(express.static(OUTPUT_DIRECTORY), express.json());
  app.get('/api/site', (_request, response) => {
    response.json(site);
  });
  app.post('/api/provisioning-codes', async (request, response) => {
    const { kind } = codeRequestSchema.parse(request.body);
    response.json(await issueProvisioningCode(kind, devHost));
  });
  app.post('/api/calls', async (request, response) => {
    const { locationId } = locationRequestSchema.parse(request.body);
    response.json({ alertId: await raiseAlert(locationId) });
  });
  app.post('/api/resets', async (request, response) => {
    const { locationId } = locationRequestSchema.parse(request.body);
    response.json({ resolvedAlertIds: await resetCallPoint(locationId) });
  });
  app.use(sendError);
  return app;
}

async function buildPage(): Promise<void> {
  await build({
    absWorkingDir: path.join(__dirname, 'page'),
    entryPoints: ['index.html', 'main.ts', 'styles.css', '../../../assets/logo.svg'],
    entryNames: '[name]',
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    loader: { '.html': 'copy', '.svg': 'copy', '.ttf': 'file' },
  });
}

/** Serves the console on loopback. `devHost` goes into the `serverUrl` of each QR code. */
export async function startConsole(devHost: string): Promise<void> {
  const [devices] = await Promise.all([provisionPreviewDevices(), buildPage()]);
  const site = { name: SITE.name, zones: ZONES, staff: TEST_STAFF, devices };
  await bindServer(createServer(createApp(site, devHost)), CONSOLE_PORT);
}
