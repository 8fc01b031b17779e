import { EMAIL_MAX_LENGTH } from './user';

// Excludes the RFC 5322 specials, so a valid address is always exactly one SMTP recipient.
const ATOM = String.raw`[^\s\x00-\x1f\x7f()<>[\]:;@\\,."]+`;
const EMAIL_PATTERN = new RegExp(`^${ATOM}(\\.${ATOM})*@${ATOM}(\\.${ATOM})+$`);

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function isValidEmail(email: string): boolean {
  const normalized = normalizeEmail(email);
  return normalized.length <= EMAIL_MAX_LENGTH && EMAIL_PATTERN.test(normalized);
}

/** Codes pasted from an email often include spaces or hyphens. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '');
}
