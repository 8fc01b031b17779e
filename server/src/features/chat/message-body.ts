import { createFieldError } from '../../http/request-error';

export function parseMessageBody(body: string): string {
  const trimmedBody = body.trim();
  if (trimmedBody === '') throw createFieldError('body', 'Write a message');
  return trimmedBody;
}
