import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { sep } from 'node:path';
import { acceptInviteSchema } from '@ovens/domain';
import { object, string, type InferType } from 'yup';

const S3_REQUIRED = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

/** Each setting on the left works only together with those on the right. */
const NEEDS: [string[], string[]][] = [
  [[...S3_REQUIRED, 'S3_ENDPOINT', 'S3_REGION'], S3_REQUIRED],
  [['ADMIN_EMAIL'], ['ADMIN_PASSWORD']],
  [['ADMIN_PASSWORD'], ['ADMIN_EMAIL']],
  [['DATABASE_CA_FILE', 'REDIS_URL'], ['DATABASE_URL']],
  [['MAIL_FROM'], ['SMTP_URL']]
];

const missingPartners = (env: Record<string, unknown>) =>
  NEEDS.flatMap(([names, needed]) => {
    const set = names.find((name) => env[name]);
    const missing = needed.filter((name) => !env[name]);
    return set && missing.length ? [`${set} is set, so ${missing.join(' and ')} must be set too`] : [];
  });

/** A setting that may be left out. yup fills `${path}` in the message with its name. */
const setting = (message: string, isValid: (value: string) => boolean) =>
  string().test({ message, test: (value) => value === undefined || isValid(value) });

const oneOf = (...values: string[]) => string().oneOf(values, '${path} must be one of: ${values}');

const address = (...schemes: string[]) =>
  setting(
    `\${path} must be an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
    (url) => URL.canParse(url) && schemes.includes(new URL(url).protocol.slice(0, -1))
  );

const isAddressList = (text: string) => text.split(',').every((range) => isIP(range.trim().replace(/\/\d+$/, '')));
const suitsAccount = (field: 'email' | 'password') => (value: string) =>
  acceptInviteSchema.pick([field]).isValidSync({ [field]: value });

export const envSchema = object({
  HOST: string().default('127.0.0.1'),
  PORT: setting('PORT must be a number from 0 to 65535', (port) => /^\d+$/.test(port) && Number(port) < 65_536).default(
    '8000'
  ),
  PUBLIC_URL: address('http', 'https'),
  TRUST_PROXY: setting(
    'TRUST_PROXY must be true, the number of proxies, or their addresses separated by commas',
    (proxies) => /^(true|false|\d+)$/.test(proxies) || isAddressList(proxies)
  ).default('false'),
  RATE_LIMIT: oneOf('on', 'off').default('on'),
  STALL_SECONDS: setting('STALL_SECONDS must be a whole number from 1 to 9999', (seconds) =>
    /^[1-9]\d{0,3}$/.test(seconds)
  ).default('30'),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent').default('info'),

  DATA_DIR: string().test({
    message: 'DATA_DIR must be set here: by default it would be inside node_modules, which the next install deletes',
    test: (folder) => folder !== undefined || !process.cwd().split(sep).includes('node_modules')
  }),
  BACKUP_DIR: string(),
  WEB_DIR: string().default('dist/web'),

  ADMIN_EMAIL: setting('ADMIN_EMAIL must be an email address', suitsAccount('email')),
  ADMIN_PASSWORD: setting('ADMIN_PASSWORD must have 8 to 72 bytes', suitsAccount('password')),

  SERVICE_TIMEOUT: setting(
    'SERVICE_TIMEOUT must be a whole number of seconds from 3 to 600',
    (seconds) => /^\d+$/.test(seconds) && Number(seconds) >= 3 && Number(seconds) <= 600
  ).default('15'),
  DATABASE_URL: address('mysql'),
  DATABASE_CA_FILE: setting('DATABASE_CA_FILE names ${value}, which is not there', existsSync),
  REDIS_URL: address('redis', 'rediss'),
  SMTP_URL: address('smtp', 'smtps'),
  MAIL_FROM: string(),

  S3_BUCKET: string(),
  S3_ACCESS_KEY_ID: string(),
  S3_SECRET_ACCESS_KEY: string(),
  S3_ENDPOINT: address('http', 'https'),
  S3_REGION: string()
}).test((env, { createError }) => {
  const faults = missingPartners(env);
  return !faults.length || createError({ message: faults.join('\n') });
});

export type ValidEnv = InferType<typeof envSchema>;
