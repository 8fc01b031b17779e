import { sql, type Migration } from 'kysely';

export const invitationsMigration: Migration = {
  async up(database) {
    await sql`
      create table invitations (
        id uuid primary key,
        boat_id uuid not null references boats on delete cascade,
        inviter_id uuid not null references users,
        email text not null,
        hidden_for_id uuid references users on delete set null,
        created_at bigint not null,
        unique (boat_id, email)
      );
      create index on invitations (email);
    `.execute(database);
  },
};
