import { Type, type Static } from 'typebox';
import { EmptyObject, StrictObject, TimeZone } from '../api/primitives';
import type { Route } from '../api/route';
import { PASSWORD_LENGTH, User, UserSettings } from './user';

const Email = Type.String({ format: 'email-address' });
const NewPassword = Type.String({ minLength: PASSWORD_LENGTH.min, maxLength: PASSWORD_LENGTH.max });
const Code = Type.String({ minLength: 1, maxLength: 32 });
const RefreshTokenBody = StrictObject({ refreshToken: Type.String({ maxLength: 200 }) });

const Session = StrictObject({
  accessToken: Type.String(),
  refreshToken: Type.String(),
  user: User,
});
export type Session = Static<typeof Session>;

export const accountRoutes = {
  signUp: {
    method: 'POST',
    url: '/auth/signup',
    summary: 'Create an account and a session',
    isPublic: true,
    body: StrictObject({
      email: Email,
      password: NewPassword,
      displayName: Type.Optional(UserSettings.properties.displayName),
      timezone: Type.Optional(TimeZone),
    }),
    response: Session,
  },
  signIn: {
    method: 'POST',
    url: '/auth/login',
    summary: 'Create a session with a password',
    isPublic: true,
    body: StrictObject({
      email: Email,
      password: Type.String({ minLength: 1, maxLength: PASSWORD_LENGTH.max }),
    }),
    response: Session,
  },
  requestSignInCode: {
    method: 'POST',
    url: '/auth/otp',
    summary: 'Email a one-time sign-in code',
    isPublic: true,
    body: StrictObject({ email: Email }),
    response: EmptyObject,
  },
  signInWithCode: {
    method: 'POST',
    url: '/auth/otp/verify',
    summary: 'Create a session with a one-time code, optionally setting a new password',
    isPublic: true,
    body: StrictObject({ email: Email, code: Code, newPassword: Type.Optional(NewPassword) }),
    response: Session,
  },
  refreshSession: {
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    isPublic: true,
    body: RefreshTokenBody,
    response: Session,
  },
  signOut: {
    method: 'POST',
    url: '/auth/logout',
    summary: 'Revoke the session of a refresh token',
    isPublic: true,
    body: RefreshTokenBody,
    response: EmptyObject,
  },
  requestEmailConfirmation: {
    method: 'POST',
    url: '/account/email',
    summary: 'Email a confirmation code, correcting the unconfirmed address if it differs',
    body: StrictObject({ email: Email }),
    response: User,
  },
  confirmEmail: {
    method: 'POST',
    url: '/account/email/confirm',
    summary: 'Confirm the email address with its code',
    body: StrictObject({ code: Code }),
    response: User,
  },
} as const satisfies Record<string, Route>;
