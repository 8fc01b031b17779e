import { PASSWORD_LENGTH } from '@boat-logging/core/accounts/user';

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const CODE_INPUT_PROPS = {
  label: 'Code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
} as const;

export const NEW_PASSWORD_INPUT_PROPS = {
  hint: `At least ${PASSWORD_LENGTH.min} characters`,
  secureTextEntry: true,
  autoComplete: 'new-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const DISPLAY_NAME_INPUT_PROPS = {
  hint: 'What other boaters see. They never see your email.',
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
