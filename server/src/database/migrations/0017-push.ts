import { sql, type Migration } from 'kysely';

export const pushMigration: Migration = {
  async up(database) {
    await sql`
      create table push_tokens (
        token text primary key,
        session_id uuid not null unique references sessions on delete cascade
      );

      create table queued_pushes (
        id uuid primary key default gen_random_uuid(),
        token text not null references push_tokens on delete cascade,
        sender_id uuid,
        content_id uuid,
        title text not null,
        body text not null,
        path text not null,
        is_urgent boolean not null,
        due_at bigint not null,
        expires_at bigint not null,
        lease_expires_at bigint not null default 0,
        attempt_count integer not null default 0
      );
      create index on queued_pushes (is_urgent desc, due_at);
      create index on queued_pushes (token);
      create index on queued_pushes (content_id);

      create table push_tickets (
        id text primary key,
        token text not null,
        due_at bigint not null,
        expires_at bigint not null
      );
      create index on push_tickets (due_at);
    `.execute(database);
  },
};
