import { sql, type Migration } from 'kysely';

export const costsMigration: Migration = {
  async up(database) {
    await sql`
      create table costs (
        id uuid primary key,
        boat_id uuid not null references boats on delete cascade,
        user_id uuid not null references users,
        payer_id uuid not null references users,
        -- No fixed scale, so that an amount is returned with the decimals it was sent with.
        amount numeric not null,
        currency text not null,
        category text not null,
        date text not null,
        note text not null,
        split text not null,
        period jsonb,
        weights jsonb not null,
        created_at bigint not null
      );
      create index on costs (boat_id);
    `.execute(database);
  },
};
