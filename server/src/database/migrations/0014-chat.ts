import { sql, type Migration } from 'kysely';

export const chatMigration: Migration = {
  async up(database) {
    await sql`
      create table threads (
        id uuid primary key,
        group_id uuid references groups on delete cascade,
        first_user_id uuid references users on delete cascade,
        second_user_id uuid references users on delete cascade,
        version bigint not null default 0,
        unique (first_user_id, second_user_id),
        check (first_user_id < second_user_id),
        check (group_id = id)
      );
      create index on threads (second_user_id);
      create index on threads (group_id);

      create table messages (
        id uuid primary key,
        thread_id uuid not null references threads on delete cascade,
        sender_id uuid not null references users on delete cascade,
        kind text not null,
        body text not null,
        position jsonb,
        sent_at bigint not null,
        edited_at bigint,
        is_deleted boolean not null,
        sequence bigint not null,
        version bigint not null,
        unique (thread_id, sequence),
        unique (thread_id, version)
      );
      create index on messages (sender_id);

      create table inbox_entries (
        user_id uuid not null references users on delete cascade,
        thread_id uuid not null references threads on delete cascade,
        group_id uuid,
        last_sequence bigint not null,
        read_sequence bigint not null,
        activity_order bigserial,
        primary key (thread_id, user_id),
        -- Leaving a group removes its thread from the user's inbox.
        foreign key (group_id, user_id) references group_members on delete cascade
      );
      create index on inbox_entries (user_id, activity_order);
      create index on inbox_entries (user_id) where last_sequence > read_sequence;
      create index on inbox_entries (group_id, user_id);
    `.execute(database);
  },
};
