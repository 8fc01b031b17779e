import {
  GROUP_DESCRIPTION_MAX_LENGTH,
  GROUP_NAME_MAX_LENGTH,
} from '@boat-logging/core/groups/group';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@boat-logging/core/groups/invite-code';
import { object, string } from 'yup';
import { createTextSchema } from '../../ui/form/text-schema';

export const newGroupSchema = object({
  name: createTextSchema('The name', GROUP_NAME_MAX_LENGTH).required('Give the group a name'),
  description: createTextSchema('The description', GROUP_DESCRIPTION_MAX_LENGTH),
});

export const joinGroupSchema = object({
  code: string()
    .defined()
    .transform(normalizeInviteCode)
    .length(INVITE_CODE_LENGTH, `The code has ${INVITE_CODE_LENGTH} letters and digits`),
});
