import { sql, type Migration } from 'kysely';

export const accountsMigration: Migration = {
  async up(database) {
    await sql`
      create table users (
        id uuid primary key,
        email text not null constraint users_email_unique unique,
        email_confirmed_at bigint,
        password_hash text,
        display_name text not null,
        visibility text not null,
        nightly_email boolean,
        reports_enabled_at bigint,
        auto_stop boolean not null,
        auto_stop_minutes integer not null,
        standby boolean not null,
        units text not null,
        timezone text not null,
        created_at bigint not null
      );

      create table sessions (
        id uuid primary key,
        user_id uuid not null references users on delete cascade,
        token_hash bytea not null unique,
        previous_token_hash bytea unique,
        expires_at bigint not null
      );
      create index on sessions (user_id);
      create index on sessions (expires_at);

      create table one_time_codes (
        email text not null,
        purpose text not null,
        code_hash bytea not null,
        attempt_count integer not null,
        expires_at bigint not null,
        primary key (email, purpose)
      );
    `.execute(database);
  },
};
