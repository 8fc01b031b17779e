import type { ErrorBody } from '@boat-logging/core/api/route';

/** An expected refusal of a request or an outbox entry. Its body is shown to the user. */
export class RequestError extends Error {
  override name = 'RequestError';

  constructor(
    readonly body: ErrorBody,
    readonly headers: Record<string, string> = {},
  ) {
    super(body.message);
  }
}

/** `field` is a dotted path into the request body, or into the `fields` of an outbox entry. */
export function createFieldError(
  field: string,
  message: string,
  { statusCode, code } = { statusCode: 400, code: 'invalid_field' },
): RequestError {
  return new RequestError({ statusCode, code, message, fields: { [field]: message } });
}

export function createForbiddenError(): RequestError {
  return new RequestError({ statusCode: 403, code: 'forbidden', message: 'Not allowed' });
}

export function createNotFoundError(message: string): RequestError {
  return new RequestError({ statusCode: 404, code: 'not_found', message });
}

export const INTERNAL_ERROR_BODY: ErrorBody = {
  statusCode: 500,
  code: 'internal_error',
  message: 'Something went wrong on our side, try again',
};

export const DATABASE_UNAVAILABLE_BODY: ErrorBody = {
  statusCode: 503,
  code: 'database_unavailable',
  message: 'Boat Logging is unavailable right now, try again soon',
};
