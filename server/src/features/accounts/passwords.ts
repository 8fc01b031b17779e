import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in whether "é" is one code point or two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses the library's defaults, which are OWASP's: Argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, normalizePassword(password));
  // Takes as long as a verification, so the response time does not reveal a missing account.
  await hashPassword(password);
  return false;
}
