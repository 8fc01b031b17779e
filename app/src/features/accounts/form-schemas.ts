import { isValidEmail, normalizeCode } from '@boat-logging/core/accounts/credentials';
import {
  DISPLAY_NAME_MAX_LENGTH,
  ONE_TIME_CODE_LENGTH,
  PASSWORD_LENGTH,
} from '@boat-logging/core/accounts/user';
import { object, string } from 'yup';
import { createTextSchema } from '../../ui/form/text-schema';

export const optionalEmail = string()
  .trim()
  .defined()
  .test(
    'email',
    'Email must look like name@example.com',
    (value) => value === '' || isValidEmail(value),
  );

export function createEmailSchema(requiredMessage: string) {
  return optionalEmail.required(requiredMessage);
}

const email = createEmailSchema('Enter your email');

export const currentPassword = string().required('Enter your password');

const newPassword = string()
  .defined()
  .min(PASSWORD_LENGTH.min, `Password must have at least ${PASSWORD_LENGTH.min} characters`)
  .max(PASSWORD_LENGTH.max, `Password can have at most ${PASSWORD_LENGTH.max} characters`);

const displayName = createTextSchema('Name', DISPLAY_NAME_MAX_LENGTH);

export const oneTimeCode = string()
  .defined()
  .transform(normalizeCode)
  .length(ONE_TIME_CODE_LENGTH, `Code must be the ${ONE_TIME_CODE_LENGTH} digits in the email`);

export const emailSchema = object({ email });
export const signInSchema = object({ email, password: currentPassword });
export const signUpSchema = object({ displayName, email, password: newPassword });
export const codeSchema = object({ code: oneTimeCode, newPassword: string().defined() });
export const codeWithPasswordSchema = object({ code: oneTimeCode, newPassword });
export const displayNameSchema = object({ displayName });
