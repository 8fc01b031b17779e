import { sql, type Migration } from 'kysely';

export const receiptPurgeMigration: Migration = {
  async up(database) {
    await sql`
      create index on push_outcomes (entry_id);
      create index on receipts (accepted_at) where field_names = '{}';
    `.execute(database);
  },
};
