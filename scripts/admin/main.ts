import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { parseCommand, USAGE } from './parseCommand';
import { runCommand } from './runCommand';

async function main(): Promise<void> {
  const command = parseCommand(process.argv.slice(2));
  if (!command) {
    console.log(USAGE);
    return;
  }
  await runCommand(getFirestore(initializeApp({ projectId: command.project })), command);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
