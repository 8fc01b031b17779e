import {
  BOAT_LENGTH_M,
  BOAT_NAME_MAX_LENGTH,
  BOAT_TYPES,
  type BoatDetails,
  type HomePort,
} from '@boat-logging/core/boats/boat';
import { parseBoatLengthM } from '@boat-logging/core/boats/boat-length';
import { mixed, object, string, type InferType } from 'yup';
import { createTextSchema } from '../../ui/form/text-schema';

function isValidLength(text: string): boolean {
  const lengthM = parseBoatLengthM(text);
  return text === '' || (lengthM >= BOAT_LENGTH_M.min && lengthM <= BOAT_LENGTH_M.max);
}

export const boatFormSchema = object({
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

type BoatFormValues = InferType<typeof boatFormSchema>;

export function toBoatFormValues({ name, type, lengthM, homePort }: BoatDetails): BoatFormValues {
  return { name, type, lengthM: lengthM?.toString() ?? '', homePort };
}

export function toBoatDetails({ lengthM, ...values }: BoatFormValues): BoatDetails {
  return { ...values, lengthM: lengthM === '' ? null : parseBoatLengthM(lengthM) };
}
