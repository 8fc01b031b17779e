import { sql, type Migration } from 'kysely';

export const boatsMigration: Migration = {
  async up(database) {
    await sql`
      create table boats (
        id uuid primary key references scopes,
        name text not null,
        type text not null,
        length_m double precision,
        home_port jsonb,
        shares jsonb,
        created_at bigint not null
      );

      create table boat_members (
        id uuid not null unique,
        boat_id uuid not null references boats on delete cascade,
        user_id uuid not null references users,
        role text not null check (role in ('owner', 'coowner')),
        invitation_id uuid,
        joined_at bigint not null,
        left_at bigint check (left_at is null or role = 'coowner'),
        primary key (boat_id, user_id)
      );
      create index on boat_members (user_id);
      create unique index boat_members_single_owner on boat_members (boat_id) where role = 'owner';
    `.execute(database);
  },
};
