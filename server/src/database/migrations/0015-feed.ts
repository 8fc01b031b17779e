import { sql, type Migration } from 'kysely';

export const feedMigration: Migration = {
  async up(database) {
    await sql`
      create table follows (
        follower_id uuid not null references users on delete cascade,
        followed_id uuid not null references users on delete cascade,
        primary key (follower_id, followed_id),
        check (follower_id != followed_id)
      );
      create index on follows (followed_id);
      create index on users (created_at) where visibility = 'public';

      create function delete_blocked_follows() returns trigger language plpgsql as $$
      begin
        delete from follows
        where (follower_id, followed_id)
          in ((new.blocker_id, new.blocked_id), (new.blocked_id, new.blocker_id));
        return null;
      end $$;
      create trigger delete_blocked_follows after insert on blocks
        for each row execute function delete_blocked_follows();

      create table posts (
        id uuid primary key,
        sequence bigint generated always as identity,
        author_id uuid not null references users on delete cascade,
        -- No foreign key: a post outlives its group, and is then visible only to its author.
        group_id uuid,
        body text not null,
        created_at bigint not null,
        edited_at bigint,
        is_deleted boolean not null
      );
      create index on posts (author_id, sequence);
      create index on posts (group_id, sequence) where group_id is not null;

      create table post_photos (
        post_id uuid not null references posts on delete cascade,
        index integer not null,
        photo_id uuid not null references photos,
        width integer not null,
        height integer not null,
        primary key (post_id, index)
      );
      create index on post_photos (photo_id);
    `.execute(database);
  },
};
