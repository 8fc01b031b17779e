import { sql, type Migration } from 'kysely';

export const trackMigration: Migration = {
  async up(database) {
    await sql`
      create table recordings (
        id uuid primary key,
        user_id uuid not null references users,
        is_deleted boolean not null
      );
      create index on recordings (user_id);

      create table chunks (
        recording_id uuid not null references recordings on delete cascade,
        first_point_at bigint not null,
        last_point_at bigint not null,
        index integer not null,
        data bytea not null,
        primary key (recording_id, index)
      );
    `.execute(database);
  },
};
