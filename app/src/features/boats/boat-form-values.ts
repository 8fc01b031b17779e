import {
  BOAT_LENGTH_M,
  BOAT_NAME_MAX_LENGTH,
  BOAT_TYPES,
  type BoatDetails,
  type HomePort,
} from '@boat-logging/core/boats/boat';
import { parseBoatLengthM } from '@boat-logging/core/boats/boat-length';
import { array, mixed, object, string, type InferType } from 'yup';
import { createTextSchema } from '../../ui/form/text-schema';
import { createInviteeEmailSchema } from '../members/form-schemas';

function isValidLength(text: string): boolean {
  const lengthM = parseBoatLengthM(text);
  return text === '' || (lengthM >= BOAT_LENGTH_M.min && lengthM <= BOAT_LENGTH_M.max);
}

const detailsSchema = object({
  name: createTextSchema('Name', BOAT_NAME_MAX_LENGTH).required("Enter your boat's name"),
  type: string().oneOf(BOAT_TYPES).required(),
  lengthM: string()
    .trim()
    .defined()
    .test(
      'length',
      `Length must be a number from ${BOAT_LENGTH_M.min} to ${BOAT_LENGTH_M.max} m`,
      isValidLength,
    ),
  homePort: mixed<HomePort>().defined().nullable(),
});

export function createBoatFormSchema(ownEmail: string) {
  const invitee = object({ email: createInviteeEmailSchema(ownEmail) });
  return detailsSchema.shape({ invitees: array(invitee).required() });
}

export type BoatFormValues = InferType<ReturnType<typeof createBoatFormSchema>>;

export function toBoatFormValues({ name, type, lengthM, homePort }: BoatDetails): BoatFormValues {
  return { name, type, lengthM: lengthM?.toString() ?? '', homePort, invitees: [{ email: '' }] };
}

export function toBoatDetails({ name, type, lengthM, homePort }: BoatFormValues): BoatDetails {
  return { name, type, lengthM: lengthM === '' ? null : parseBoatLengthM(lengthM), homePort };
}

export function getInviteeEmails({ invitees }: BoatFormValues): string[] {
  return invitees.map(({ email }) => email).filter((email) => email !== '');
}
