import { sql, type Migration } from 'kysely';

export const communityMigration: Migration = {
  async up(database) {
    await sql`
      create extension if not exists unaccent;

      alter table users add column suspended_at bigint;

      create table blocks (
        blocker_id uuid not null references users on delete cascade,
        blocked_id uuid not null references users on delete cascade,
        primary key (blocker_id, blocked_id)
      );
      create index on blocks (blocked_id);

      create table groups (
        id uuid primary key,
        owner_id uuid not null references users,
        name text not null,
        description text not null,
        invite_code text not null unique,
        request_id uuid,
        created_at bigint not null,
        unique (owner_id, request_id)
      );

      create table group_members (
        group_id uuid not null references groups on delete cascade,
        user_id uuid not null references users on delete cascade,
        boat_id uuid references boats on delete set null,
        is_position_shared boolean not null,
        shared_since bigint not null,
        joined_at bigint not null,
        primary key (group_id, user_id)
      );
      create index on group_members (user_id);
    `.execute(database);
  },
};
