import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorBody } from '@boat-logging/core/api/route';
import { isConcurrentDeletion } from '../database/concurrent-deletion';
import { isDatabaseOutage } from '../database/outage';
import { DATABASE_UNAVAILABLE_BODY, INTERNAL_ERROR_BODY, RequestError } from './request-error';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** A repeat of the request sees the deletion, and gets the route's own refusal. */
const CONCURRENT_DELETION_BODY: ErrorBody = {
  statusCode: 409,
  code: 'concurrent_deletion',
  message: 'This is no longer available',
};

function sendErrorBody(reply: FastifyReply, body: ErrorBody): void {
  reply.status(body.statusCode).send(body);
}

function describeBodyLimit({ routeOptions: { bodyLimit } }: FastifyRequest): string {
  const size =
    bodyLimit < BYTES_PER_MB ? `${bodyLimit / BYTES_PER_KB} KB` : `${bodyLimit / BYTES_PER_MB} MB`;
  return `This is too large to upload, the limit is ${size}`;
}

export function handleError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof RequestError) {
    sendErrorBody(reply.headers(error.headers), error.body);
    return;
  }
  // Fastify's own refusals: malformed JSON, an oversized body, an unsupported content type.
  const { statusCode = 500 } = error;
  if (statusCode < 500) {
    const message = statusCode === 413 ? describeBodyLimit(request) : error.message;
    sendErrorBody(reply, { statusCode, code: 'invalid_request', message });
    return;
  }
  if (isConcurrentDeletion(error)) {
    request.log.warn({ err: error }, 'Request referred to a missing row');
    sendErrorBody(reply, CONCURRENT_DELETION_BODY);
    return;
  }

  request.log.error({ err: error }, 'Request failed');
  sendErrorBody(reply, isDatabaseOutage(error) ? DATABASE_UNAVAILABLE_BODY : INTERNAL_ERROR_BODY);
}
