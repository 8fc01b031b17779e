import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorBody } from '@boat-logging/core/api/route';
import { INTERNAL_ERROR_BODY, RequestError } from './request-error';

function sendErrorBody(reply: FastifyReply, body: ErrorBody): void {
  reply.status(body.statusCode).send(body);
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
  const { statusCode = 500, message } = error;
  if (statusCode < 500) {
    sendErrorBody(reply, { statusCode, code: 'invalid_request', message });
    return;
  }
  request.log.error({ err: error }, 'Request failed');
  sendErrorBody(reply, INTERNAL_ERROR_BODY);
}
