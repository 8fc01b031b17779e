export const INVITE_CODE_LENGTH = 8;
/** Omits 0, 1, I, L and O, which are misread for each other. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Converts a typed code to its stored form: upper case, without spaces or punctuation. */
export function normalizeInviteCode(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function formatInviteCode(code: string): string {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}
