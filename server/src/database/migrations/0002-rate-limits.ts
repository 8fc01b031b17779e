import { sql, type Migration } from 'kysely';

export const rateLimitsMigration: Migration = {
  async up(database) {
    await sql`
      create table rate_limit_counters (
        key_hash bytea primary key,
        attempt_count integer not null,
        expires_at bigint not null
      );
      create index on rate_limit_counters (expires_at);
    `.execute(database);
  },
};
