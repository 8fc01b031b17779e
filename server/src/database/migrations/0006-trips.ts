import { sql, type Migration } from 'kysely';

export const tripsMigration: Migration = {
  async up(database) {
    await sql`
      create table trips (
        id uuid primary key,
        boat_id uuid not null references boats,
        user_id uuid not null references users,
        started_at bigint not null,
        ended_at bigint not null,
        timezone text not null,
        end_reason text not null,
        start_place text,
        end_place text,
        distance_nm double precision not null,
        moving_ms bigint not null,
        max_sog_kn double precision not null,
        avg_sog_kn double precision not null,
        outline text not null,
        activity text not null,
        origin text check (origin in ('imported', 'edited')),
        has_times boolean check (not has_times),
        engine_ms bigint,
        title text not null,
        notes text not null
      );
      create index on trips (boat_id, ended_at);
      create index on trips (user_id, ended_at);

      create table trip_ranges (
        trip_id uuid not null references trips on delete cascade,
        index integer not null,
        recording_id uuid not null references recordings,
        starts_at bigint not null,
        ends_at bigint not null,
        primary key (trip_id, index)
      );
      create index on trip_ranges (recording_id);

      create table trip_recordings (
        trip_id uuid not null references trips on delete cascade,
        recording_id uuid not null references recordings,
        primary key (trip_id, recording_id)
      );
      create index on trip_recordings (recording_id);
    `.execute(database);
  },
};
