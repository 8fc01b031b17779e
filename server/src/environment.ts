import { Type, type Static } from 'typebox';
import { envSchema } from 'env-schema';
import parseAddresses from 'nodemailer/lib/addressparser';
import { StringEnum } from '@boat-logging/core/api/primitives';
import { FLAG_VARIABLES } from './features/flags/flag-variables';
import { TILE_VARIABLES } from './features/watch/tile-source';

const LogLevel = StringEnum(['silent', 'error', 'warn', 'info', 'debug', 'trace']);

/** No credentials, query or fragment, because paths are appended to it. */
const BaseUrl = Type.String({ pattern: '^https?://[^\\s/?#@]+(/[^\\s?#]*)?$' });

const Environment = Type.Object({
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
  AUTH_SECRET: Type.String({ minLength: 32 }),
  SMTP_URL: Type.String({ pattern: '^smtps?://' }),
  MAIL_FROM: Type.String({ pattern: '@' }),
  OPERATOR_EMAIL: Type.Optional(Type.String({ pattern: '^[^\\s@<>]+@[^\\s@<>]+$' })),
  PUBLIC_URL: BaseUrl,
  STORAGE_DIR: Type.String({ minLength: 1 }),
  WEATHER_URL: { ...BaseUrl, default: 'https://api.open-meteo.com' },
  MARINE_WEATHER_URL: { ...BaseUrl, default: 'https://marine-api.open-meteo.com' },
  WEATHER_API_KEY: Type.Optional(Type.String()),
  PUSH_URL: Type.String({ pattern: '^https?://[^\\s/?#@]+/?$', default: 'https://exp.host' }),
  EXPO_ACCESS_TOKEN: Type.Optional(Type.String()),
  ...TILE_VARIABLES,
  ...FLAG_VARIABLES,
  HOST: Type.String({ default: '0.0.0.0' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65_535, default: 3000 }),
  TRUSTED_PROXIES: Type.Optional(Type.String()),
  LOG_LEVEL: { ...LogLevel, default: 'info' },
});
type Environment = Static<typeof Environment>;

/** Throws an error that names every missing or invalid variable, and none of their values. */
export function readEnvironment(): Environment {
  return envSchema<Environment>({ schema: Environment });
}

export function getOperatorEmail({ OPERATOR_EMAIL, MAIL_FROM }: Environment): string {
  const [sender] = parseAddresses(MAIL_FROM, { flatten: true });
  const email = OPERATOR_EMAIL ?? sender?.address;
  if (!email) throw new Error('MAIL_FROM must contain an email address');
  return email;
}
