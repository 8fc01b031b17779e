import type { ErrorBody } from '@boat-logging/core/api/route';

/** An error whose `message` is written for the user and can be shown as it is. */
export class UserFacingError extends Error {}

/** An error response from our server. */
export class ApiError extends UserFacingError {
  readonly body: ErrorBody;

  constructor(body: ErrorBody) {
    super(body.message);
    this.body = body;
  }
}

/** No response from our server was received. The request may or may not have been applied. */
export class NetworkError extends UserFacingError {
  constructor(cause: unknown) {
    super("Can't reach the server, try again", { cause });
  }
}

export function hasStatusCode(error: unknown, ...statusCodes: number[]): error is ApiError {
  return error instanceof ApiError && statusCodes.includes(error.body.statusCode);
}
