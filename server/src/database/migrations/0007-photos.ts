import { sql, type Migration } from 'kysely';

export const photosMigration: Migration = {
  async up(database) {
    await sql`
      create table photos (
        id uuid primary key,
        user_id uuid references users,
        status text not null check (status in ('pending', 'stored', 'deleted')),
        reference_count integer not null check (reference_count >= 0),
        expires_at bigint not null
      );
      create index on photos (user_id);
      create index on photos (expires_at) where reference_count = 0 and status != 'deleted';
    `.execute(database);
  },
};
