import { sql, type Migration } from 'kysely';

export const moderationMigration: Migration = {
  async up(database) {
    await sql`
      create table abuse_reports (
        id uuid primary key,
        reporter_id uuid not null references users on delete cascade,
        reported_user_id uuid not null references users on delete cascade,
        target_kind text not null check (target_kind in ('post', 'message', 'user')),
        target_id uuid not null,
        reason text not null,
        content text not null,
        created_at bigint not null,
        closed_at bigint
      );
      create unique index on abuse_reports (target_id, target_kind, reporter_id)
        where closed_at is null;
      create index on abuse_reports (reporter_id);
      create index on abuse_reports (reported_user_id);
    `.execute(database);
  },
};
