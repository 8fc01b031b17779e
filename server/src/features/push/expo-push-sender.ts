import { mapValues } from 'es-toolkit/object';
import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import { Pool } from 'undici';
import { ASSIST_CHANNEL_ID, MESSAGE_CHANNEL_ID } from '@boat-logging/core/push/channels';
import { PUSH_TOKEN_PATTERN } from '@boat-logging/core/push/routes';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { describeError } from '../../describe-error';
import type { PushFailure, PushMessage, PushReceipt, PushSender, PushTicket } from './push-sender';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const TOKEN_REGEXP = new RegExp(PUSH_TOKEN_PATTERN, 'g');

/** Every other error code is retryable. */
const STATUS_BY_ERROR_CODE: Partial<Record<string, PushFailure['status']>> = {
  DeviceNotRegistered: 'unregistered',
  DeveloperError: 'rejected',
  InvalidCredentials: 'rejected',
  MessageTooBig: 'rejected',
};

interface ExpoPushOptions {
  origin: string;
  /** Required if the Expo project has enhanced push security. */
  accessToken?: string;
  /** Applies separately to connecting, to the headers and to each part of the body. */
  timeoutMs?: number;
}

function toExpoMessage({
  token,
  title,
  body,
  path,
  isUrgent,
  ttlMs,
}: PushMessage): ExpoPushMessage {
  return {
    to: token,
    title,
    body,
    data: { path },
    // iOS is silent without this.
    sound: 'default',
    ttl: Math.ceil(ttlMs / SECOND_MS),
    ...(isUrgent
      ? { channelId: ASSIST_CHANNEL_ID, priority: 'high', interruptionLevel: 'time-sensitive' }
      : { channelId: MESSAGE_CHANNEL_ID }),
  };
}

/** Expo's error messages quote tokens, and a token is enough to push to its device. */
function redactTokens(text: string): string {
  return text.replace(TOKEN_REGEXP, '[token]');
}

function toFailure({ message, details }: ExpoPushErrorReceipt): PushFailure {
  const code = details?.error ?? 'UnknownError';
  return {
    status: STATUS_BY_ERROR_CODE[code] ?? 'retryable',
    reason: redactTokens(`${code}: ${message}`),
  };
}

function toTicket(ticket: ExpoPushTicket): PushTicket {
  return ticket.status === 'ok' ? { status: 'accepted', id: ticket.id } : toFailure(ticket);
}

function toReceipt(receipt: ExpoPushReceipt): PushReceipt {
  return receipt.status === 'ok' ? { status: 'accepted' } : toFailure(receipt);
}

function isMixedProjectError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS';
}

export function createExpoPushSender({
  origin,
  accessToken,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ExpoPushOptions): PushSender {
  // The SDK has no option for a timeout or a host. A pool connects only to its own origin.
  const httpAgent = new Pool(origin, {
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ httpAgent, accessToken });

  async function sendPushes(messages: PushMessage[]): Promise<PushTicket[]> {
    try {
      return (await expo.sendPushNotificationsAsync(messages.map(toExpoMessage))).map(toTicket);
    } catch (error) {
      if (isMixedProjectError(error) && messages.length > 1) return sendHalves(messages);
      const reason = redactTokens(describeError(error));
      return messages.map(() => ({ status: 'retryable', reason }));
    }
  }

  /** One token of another Expo project fails a whole request, so bisection isolates it. */
  async function sendHalves(messages: PushMessage[]): Promise<PushTicket[]> {
    const middleIndex = Math.ceil(messages.length / 2);
    const halves = [messages.slice(0, middleIndex), messages.slice(middleIndex)];
    return (await Promise.all(halves.map(sendPushes))).flat();
  }

  return {
    sendPushes,
    getReceipts: async (ticketIds) =>
      mapValues(await expo.getPushNotificationReceiptsAsync(ticketIds), toReceipt),
  };
}
