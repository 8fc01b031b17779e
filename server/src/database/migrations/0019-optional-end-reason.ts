import { sql, type Migration } from 'kysely';

export const optionalEndReasonMigration: Migration = {
  async up(database) {
    await sql`alter table trips alter column end_reason drop not null`.execute(database);
  },
};
