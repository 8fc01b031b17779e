import { DatabaseError } from 'pg';

/** Connection faults, exhausted resources, shutdowns and timeouts, and a read-only standby. */
const OUTAGE_SQLSTATE_PATTERN = /^(08(?!P01)|53|57|25006|25P03)/;
/** Nodemailer and fetch replace or wrap these codes, so only pg lets them through. */
const SOCKET_CODE_PATTERN =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
/** The errors that pg raises itself have no code. ENOENT is a missing Unix socket. */
const CLIENT_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|^connect ENOENT|is not queryable$/;

/** True if `error` comes from the state of PostgreSQL, so that the same request can succeed later. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  if (error instanceof DatabaseError) return OUTAGE_SQLSTATE_PATTERN.test(code);
  return SOCKET_CODE_PATTERN.test(code) || CLIENT_MESSAGE_PATTERN.test(error.message);
}
