import { sql, type Migration } from 'kysely';

export const revocationsMigration: Migration = {
  async up(database) {
    await sql`
      create table revocations (
        id uuid primary key default gen_random_uuid(),
        kind text not null,
        target jsonb,
        -- Orders the replay. A sequence would not, because a restore rewinds it.
        created_at_us bigint not null default extract(epoch from clock_timestamp()) * 1000000
      );
      create index on revocations (id) where target is not null;
      create index on revocations (created_at_us);

      -- The first argument is the kind. The others name the columns that identify the target.
      create function insert_revocation() returns trigger language plpgsql as $$
      begin
        insert into revocations (kind, target)
        select tg_argv[0], jsonb_object_agg(key, value)
        from jsonb_each(coalesce(to_jsonb(new), to_jsonb(old)))
        where key = any(tg_argv[1:]);
        return null;
      end $$;

      create trigger account_deleted after delete on users for each row
        execute function insert_revocation('accountDeleted', 'id');
      create trigger account_suspended after update of suspended_at on users for each row
        when (new.suspended_at is not null)
        execute function insert_revocation('accountSuspended', 'id');
      create trigger password_replaced after update of password_hash on users for each row
        when (old.password_hash is not null)
        execute function insert_revocation('passwordReplaced', 'id');
      create trigger profile_hidden after update of visibility on users for each row
        when (old.visibility = 'public' and new.visibility = 'hidden')
        execute function insert_revocation('profileHidden', 'id');
      create trigger reports_disabled after update of nightly_email on users for each row
        when (old.nightly_email is not false and not new.nightly_email)
        execute function insert_revocation('reportsDisabled', 'id');
      create trigger session_ended after delete on sessions for each row
        execute function insert_revocation('sessionEnded', 'id');

      create trigger boat_left after update of left_at on boat_members for each row
        when (old.left_at is null and new.left_at is not null)
        execute function insert_revocation('boatLeft', 'boat_id', 'user_id');
      create trigger boat_transferred after update of role on boat_members for each row
        when (new.role = 'owner')
        execute function insert_revocation('boatTransferred', 'boat_id', 'user_id');
      create trigger invitation_deleted after delete on invitations for each row
        execute function insert_revocation('invitationDeleted', 'id');

      create trigger user_blocked after insert on blocks for each row
        execute function insert_revocation('userBlocked', 'blocker_id', 'blocked_id');
      create trigger group_code_replaced after update of invite_code on groups for each row
        execute function insert_revocation('groupCodeReplaced', 'id');
      create trigger group_left after delete on group_members for each row
        execute function insert_revocation('groupLeft', 'group_id', 'user_id');
      create trigger group_boat_hidden after update of boat_id on group_members for each row
        when (old.boat_id is not null and new.boat_id is distinct from old.boat_id)
        execute function insert_revocation('groupBoatHidden', 'group_id', 'user_id');
      create trigger group_position_hidden after update of is_position_shared on group_members
        for each row when (old.is_position_shared and not new.is_position_shared)
        execute function insert_revocation('groupPositionHidden', 'group_id', 'user_id');

      -- An account's deletion replaces the sender, and its own revocation covers those messages.
      create trigger message_deleted after update of is_deleted on messages for each row
        when (new.is_deleted and new.sender_id = old.sender_id)
        execute function insert_revocation('messageDeleted', 'id');
      create trigger post_deleted after update of is_deleted on posts for each row
        when (new.is_deleted and not old.is_deleted)
        execute function insert_revocation('postDeleted', 'id');
      create trigger post_restricted after update of group_id on posts for each row
        when (new.group_id is not null and new.group_id is distinct from old.group_id)
        execute function insert_revocation('postRestricted', 'id', 'group_id');
    `.execute(database);
  },
};
