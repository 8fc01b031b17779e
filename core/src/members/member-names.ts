import type { Member } from './member';

/** Replaces the name of a member who has deleted their account. */
export const FORMER_MEMBER_NAME = 'Former member';

export interface NamedMember {
  userId: string;
  /** Distinct within the boat. */
  name: string;
}

/**
 * Sorts a boat's present and former members in joining order, and gives each a distinct `name`.
 * A member without a display name is numbered, because others must not see their address.
 */
export function assignMemberNames<
  Value extends Pick<Member, 'userId' | 'displayName' | 'joinedAt'>,
>(members: Value[]): (Value & { name: string })[] {
  const usedNames = new Set<string>();
  return [...members]
    .sort(
      (first, second) =>
        first.joinedAt - second.joinedAt || (first.userId < second.userId ? -1 : 1),
    )
    .map((member, index) => {
      const baseName = member.displayName.trim() || `Member ${index + 1}`;
      let name = baseName;
      for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix++) {
        name = `${baseName} (${suffix})`;
      }
      usedNames.add(name.toLowerCase());
      return { ...member, name };
    });
}

export function getMemberName(members: readonly NamedMember[], userId: string): string {
  return members.find((member) => member.userId === userId)?.name ?? FORMER_MEMBER_NAME;
}

/** The member's name, or `pronoun` for the member who reads it. */
export function getMemberLabel(
  members: readonly (NamedMember & { isSelf: boolean })[],
  userId: string,
  pronoun: 'You' | 'you' = 'You',
): string {
  const isSelf = members.some((member) => member.userId === userId && member.isSelf);
  return isSelf ? pronoun : getMemberName(members, userId);
}
