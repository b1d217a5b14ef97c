import { parseArgs } from 'node:util';
import { z } from 'zod';

import { idSchema } from '../../domain/schemas/fields';
import { DEFAULT_VALIDITY_MIN, tokenOptionsSchema } from './issueProvisioningToken';
import { parseInput, ValidationError } from './validation';

export const USAGE = `Usage: npm run admin -- <command> --project <Firebase project id> <options>

  import-site       Create or update a site. Needs PIN_PEPPER in the environment.
                    --file <site.json>
  provision-device  Issue a single-use provisioning code and its QR code.
                    --site <id> --kind <handheld|display> --name <device name>
                    --server-url <functions URL> [--validity-min ${DEFAULT_VALIDITY_MIN}] [--png <file.png>]
  issue-hub-key     Issue a key for the alert hub.
                    --site <id>
  list-devices      List the devices of a site.
                    --site <id>
  revoke-device     Block a lost or retired device.
                    --device <id>`;

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  project: { type: 'string' },
  file: { type: 'string' },
  site: { type: 'string' },
  device: { type: 'string' },
  kind: { type: 'string' },
  name: { type: 'string' },
  'server-url': { type: 'string' },
  'validity-min': { type: 'string' },
  png: { type: 'string' },
} as const;

const projectSchema = z.strictObject({ project: idSchema });
const tokenOptions = tokenOptionsSchema.shape;

const commandSchema = z.discriminatedUnion('command', [
  projectSchema.extend({ command: z.literal('import-site'), file: z.string() }),
  projectSchema.extend({
    command: z.literal('provision-device'),
    site: idSchema,
    kind: tokenOptions.kind,
    name: tokenOptions.deviceName,
    'server-url': tokenOptions.serverUrl,
    'validity-min': z.coerce.number().optional().pipe(tokenOptions.validityMin),
    png: z
      .string()
      .regex(/\.png$/i, 'must end in .png')
      .optional(),
  }),
  projectSchema.extend({ command: z.literal('issue-hub-key'), site: idSchema }),
  projectSchema.extend({ command: z.literal('list-devices'), site: idSchema }),
  projectSchema.extend({ command: z.literal('revoke-device'), device: idSchema }),
]);
export type Command = z.infer<typeof commandSchema>;

/** Returns the command and its options, or null when `args` is empty or asks for help. */
export function parseCommand(args: string[]): Command | null {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help || args.length === 0) {
    return null;
  }
  const [command = '', extraArgument] = positionals;
  if (!commandSchema.options.some((option) => option.shape.command.value === command)) {
    throw new ValidationError(`Unknown command "${command}".`, USAGE);
  }
  if (extraArgument !== undefined) {
    throw new ValidationError(`Unexpected argument "${extraArgument}".`, USAGE);
  }
  return parseInput(commandSchema, { command, ...values }, ([option]) => `--${String(option)}`);
}
