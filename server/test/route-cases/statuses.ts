import { ROLES } from '../access-fixture';

export function getUniformStatuses(status) {
  return Object.fromEntries(ROLES.map((role) => [role, status]));
}

export const PUBLIC = getUniformStatuses(200);
/** For a route that reads or changes only the caller's own data. */
export const SIGNED_IN = { ...PUBLIC, signedOut: 401 };

/** Every signed-in role gets `status`, except `allowedRoles`. */
export function getRefusalStatuses(status, allowedRoles = []) {
  const successes = Object.fromEntries(allowedRoles.map((role) => [role, 200]));
  return { ...getUniformStatuses(status), signedOut: 401, ...successes };
}
