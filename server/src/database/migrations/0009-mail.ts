import { sql, type Migration } from 'kysely';

export const mailMigration: Migration = {
  async up(database) {
    await sql`
      create table queued_mails (
        id uuid primary key,
        user_id uuid not null references users on delete cascade,
        kind text not null,
        payload jsonb not null,
        idempotency_key text,
        status text not null check (status in ('pending', 'sent', 'skipped')),
        is_urgent boolean not null,
        due_at bigint not null,
        lease_expires_at bigint not null,
        attempt_count integer not null,
        rejection_count integer not null,
        unique (user_id, kind, idempotency_key)
      );
      create index on queued_mails (is_urgent desc, due_at) where status = 'pending';
      create index on queued_mails (due_at) where kind not in ('nightlyReport', 'monthlyReport');

      create table trip_mails (
        trip_id uuid primary key references trips on delete cascade,
        user_id uuid not null references users on delete cascade,
        date text not null,
        not_before bigint not null,
        due_at bigint not null,
        mail_id uuid references queued_mails on delete cascade
      );
      create index on trip_mails (due_at) where mail_id is null;
      create index on trip_mails (user_id, date);
      create index on trip_mails (mail_id) where mail_id is not null;
    `.execute(database);
  },
};
