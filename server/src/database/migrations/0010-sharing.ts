import { sql, type Migration } from 'kysely';

export const sharingMigration: Migration = {
  async up(database) {
    await sql`
      create table share_links (
        id uuid primary key,
        user_id uuid not null references users on delete cascade,
        -- No foreign keys: a link outlives its boat and its trip, and can arrive before the trip.
        boat_id uuid not null,
        trip_id uuid,
        token text not null unique,
        created_at bigint not null,
        expires_at bigint,
        due_at bigint,
        alerted_due_at bigint,
        ended_at bigint,
        options jsonb not null,
        boat_snapshot jsonb not null
      );
      create index on share_links (user_id);

      create table positions (
        user_id uuid not null references users on delete cascade,
        boat_id uuid not null,
        lat double precision not null,
        lon double precision not null,
        sog_kn double precision,
        cog_deg double precision,
        updated_at bigint not null,
        reported_at bigint not null,
        primary key (user_id, boat_id)
      );

      create table trail_points (
        user_id uuid not null,
        boat_id uuid not null,
        time_bucket bigint not null,
        t bigint not null,
        reported_at bigint not null,
        lat double precision not null,
        lon double precision not null,
        primary key (user_id, boat_id, time_bucket),
        foreign key (user_id, boat_id) references positions on delete cascade
      );
    `.execute(database);
  },
};
