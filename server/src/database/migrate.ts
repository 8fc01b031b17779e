import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connect';
import { accountsMigration } from './migrations/0001-accounts';
import { rateLimitsMigration } from './migrations/0002-rate-limits';
import { syncMigration } from './migrations/0003-sync';
import { boatsMigration } from './migrations/0004-boats';
import { trackMigration } from './migrations/0005-track';
import { tripsMigration } from './migrations/0006-trips';
import { photosMigration } from './migrations/0007-photos';
import { logEntriesMigration } from './migrations/0008-log-entries';
import { mailMigration } from './migrations/0009-mail';
import { sharingMigration } from './migrations/0010-sharing';
import { invitationsMigration } from './migrations/0011-invitations';
import { costsMigration } from './migrations/0012-costs';
import { communityMigration } from './migrations/0013-community';
import { chatMigration } from './migrations/0014-chat';
import { feedMigration } from './migrations/0015-feed';
import { moderationMigration } from './migrations/0016-moderation';
import { pushMigration } from './migrations/0017-push';
import { revocationsMigration } from './migrations/0018-revocations';
import { optionalEndReasonMigration } from './migrations/0019-optional-end-reason';
import { receiptPurgeMigration } from './migrations/0020-receipt-purge';

// Listed statically because the server is bundled. They run in the order of their names.
const migrations: Record<string, Migration> = {
  '0001-accounts': accountsMigration,
  '0002-rate-limits': rateLimitsMigration,
  '0003-sync': syncMigration,
  '0004-boats': boatsMigration,
  '0005-track': trackMigration,
  '0006-trips': tripsMigration,
  '0007-photos': photosMigration,
  '0008-log-entries': logEntriesMigration,
  '0009-mail': mailMigration,
  '0010-sharing': sharingMigration,
  '0011-invitations': invitationsMigration,
  '0012-costs': costsMigration,
  '0013-community': communityMigration,
  '0014-chat': chatMigration,
  '0015-feed': feedMigration,
  '0016-moderation': moderationMigration,
  '0017-push': pushMigration,
  '0018-revocations': revocationsMigration,
  '0019-optional-end-reason': optionalEndReasonMigration,
  '0020-receipt-purge': receiptPurgeMigration,
};

/** Safe to call from several processes at once: Kysely holds an advisory lock while it migrates. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  await database.connection().execute(async (connection) => {
    // A migration of a large table, or the wait for another process's, can take minutes.
    await sql`set statement_timeout = 0`.execute(connection);
    const { error } = await new Migrator({ db: connection, provider }).migrateToLatest();
    if (error !== undefined) throw new Error('Database migration failed', { cause: error });
    await sql`reset statement_timeout`.execute(connection);
  });
}
