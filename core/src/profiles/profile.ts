import { Type, type Static } from 'typebox';
import { Nullable, StrictObject, Uuid } from '../api/primitives';
import { BoatDetails } from '../boats/boat';

const { name, type } = BoatDetails.properties;

/** A user as other users see them. It never contains the email address. */
export const Profile = StrictObject({
  id: Uuid,
  displayName: Type.String(),
  boat: Nullable(StrictObject({ name, type })),
});
export type Profile = Static<typeof Profile>;

export function getProfileName({ displayName, boat }: Profile): string {
  return displayName || (boat ? `Skipper of ${boat.name}` : 'A boater');
}
