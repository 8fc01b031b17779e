import { Type, type Static } from 'typebox';
import { Nullable, StrictObject, Uuid } from '../api/primitives';

export const GROUP_NAME_MAX_LENGTH = 60;
export const GROUP_DESCRIPTION_MAX_LENGTH = 300;

export const GroupDetails = StrictObject({
  name: Type.String({ format: 'non-blank', maxLength: GROUP_NAME_MAX_LENGTH }),
  description: Type.String({ maxLength: GROUP_DESCRIPTION_MAX_LENGTH }),
});
export type GroupDetails = Static<typeof GroupDetails>;

/** The boat that a member takes part with, and whether the group sees its position. */
export const Membership = StrictObject({
  boatId: Nullable(Uuid),
  isPositionShared: Type.Boolean(),
});
export type Membership = Static<typeof Membership>;

/** A group as one of its members sees it, with that member's own `Membership`. */
export const Group = StrictObject({
  id: Uuid,
  ownerId: Uuid,
  inviteCode: Type.String(),
  memberCount: Type.Integer(),
  ...GroupDetails.properties,
  ...Membership.properties,
});
export type Group = Static<typeof Group>;
