import { Value } from 'typebox/value';
import { Uuid } from '@boat-logging/core/api/primitives';
import { migrateDatabase } from './database/migrate';
import { recoverFromBackup } from './features/backups/recover-from-backup';
import { COMMAND_PREFIX, describeReport } from './features/moderation/describe-report';
import {
  dismissReport,
  reinstateUser,
  removeMessage,
  removePost,
  suspendUser,
  type OperatorServices,
} from './features/moderation/operator-actions';
import { selectOpenReports } from './features/moderation/queries';
import { reapplyRevocations } from './features/revocations/reapply-revocations';
import type { FileStorage } from './storage/file-storage';

interface CommandServices extends OperatorServices {
  /** Null without STORAGE_DIR, which only recover-from-backup needs. */
  fileStorage: FileStorage | null;
}

const USAGE = `Usage: ${COMMAND_PREFIX} COMMAND

  reports                    List the open reports, oldest first
  dismiss REPORT_ID          Close a report without acting on it
  remove-post POST_ID        Delete a post
  remove-message MESSAGE_ID  Delete a message
  suspend USER_ID            Refuse sign-in, hide their posts and permanently delete their messages
  reinstate USER_ID          Allow sign-in and show their posts again
  recover-from-backup        Prepare a restored database: ends every link and float plan`;

const ACTIONS = new Map([
  ['dismiss', { runAction: dismissReport, output: 'Dismissed report' }],
  ['remove-post', { runAction: removePost, output: 'Removed post' }],
  ['remove-message', { runAction: removeMessage, output: 'Removed message' }],
  ['suspend', { runAction: suspendUser, output: 'Suspended user' }],
  ['reinstate', { runAction: reinstateUser, output: 'Reinstated user' }],
]);

async function listReports({ database }: OperatorServices): Promise<string> {
  const reports = await selectOpenReports(database).execute();
  if (reports.length === 0) return 'No open reports';
  return reports
    .map(describeReport)
    .map(({ title, summary, content, commands }) => [title, summary, content, commands].join('\n'))
    .join('\n\n');
}

async function runRecovery({ database, clock, fileStorage }: CommandServices): Promise<string> {
  if (!fileStorage) throw new Error("recover-from-backup needs the server's STORAGE_DIR");
  // The backup can predate this release's schema.
  await migrateDatabase(database);
  // First, because recoverFromBackup drops the notices that this queues a second time.
  const revocationCount = await reapplyRevocations({ database, clock, fileStorage });
  const { linkCount, floatPlanCount } = await recoverFromBackup(database, clock.now());
  return `Revocations reapplied: ${revocationCount}. Links ended: ${linkCount}, of which float plans: ${floatPlanCount}. Start the server now, so that it emails their skippers and contacts.`;
}

/** Returns the text to print. Throws the usage text if `args` are not a command. */
export async function runOperatorCommand(
  services: CommandServices,
  args: string[],
): Promise<string> {
  const [name = '', id = ''] = args;
  if (name === 'reports' && args.length === 1) return listReports(services);
  if (name === 'recover-from-backup' && args.length === 1) return runRecovery(services);

  const action = ACTIONS.get(name);
  if (!action || args.length !== 2) throw new Error(USAGE);
  if (!Value.Check(Uuid, id)) throw new Error(`The id for ${name} must be a lowercase UUID`);
  await action.runAction(services, id);
  return `${action.output} ${id}`;
}
