import { sql, type Migration } from 'kysely';

export const logEntriesMigration: Migration = {
  async up(database) {
    await sql`
      create table log_entries (
        id uuid primary key,
        boat_id uuid not null references boats,
        user_id uuid not null references users,
        recording_id uuid not null references recordings,
        t bigint not null,
        content jsonb not null,
        photo_id uuid references photos
      );
      create index on log_entries (boat_id);
      create index on log_entries (user_id);
      create index on log_entries (recording_id);
      create index on log_entries (photo_id) where photo_id is not null;
    `.execute(database);
  },
};
