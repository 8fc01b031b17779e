import { sql, type Migration } from 'kysely';

export const syncMigration: Migration = {
  async up(database) {
    await sql`
      create table sync_state (
        is_singleton boolean primary key default true check (is_singleton),
        epoch uuid not null,
        restored_at bigint
      );
      insert into sync_state (epoch) values (gen_random_uuid());

      create table scopes (
        id uuid primary key,
        version bigint not null
      );

      create table changes (
        scope_id uuid not null references scopes on delete cascade,
        entity text not null,
        entity_id uuid not null,
        version bigint not null,
        is_deleted boolean not null,
        primary key (scope_id, entity, entity_id),
        unique (scope_id, version)
      );

      create table scope_removals (
        user_id uuid not null references users on delete cascade,
        scope_id uuid not null references scopes,
        primary key (user_id, scope_id)
      );

      create table push_outcomes (
        user_id uuid not null references users on delete cascade,
        entry_id uuid not null,
        -- Not jsonb, which refuses the NUL that a rejected field name can contain.
        error json,
        primary key (user_id, entry_id)
      );

      create table receipts (
        user_id uuid not null,
        entry_id uuid not null,
        name text not null,
        scope_id uuid not null,
        entity_id uuid not null,
        field_names text[] not null,
        accepted_at bigint not null,
        previous_ids uuid[] not null,
        primary key (entry_id, user_id),
        foreign key (user_id, entry_id) references push_outcomes on delete cascade
      );
      create index on receipts (user_id, accepted_at);
      create index on receipts (entity_id, accepted_at);
      create index on receipts (scope_id) where name = 'trip.move';
    `.execute(database);
  },
};
