import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { join, resolve, sep } from 'node:path';
import { acceptInviteSchema, check } from '@ovens/domain';

export type Env = Record<string, string | undefined>;

export interface S3Config {
  bucket: string;
  endpoint?: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** A fault that the operator can put right. It is printed without a stack. */
export class StartError extends Error {}

const S3_REQUIRED = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

/** Each setting on the left works only together with those on the right. */
const NEEDS: [string[], string[]][] = [
  [[...S3_REQUIRED, 'S3_ENDPOINT', 'S3_REGION'], S3_REQUIRED],
  [['ADMIN_EMAIL'], ['ADMIN_PASSWORD']],
  [['ADMIN_PASSWORD'], ['ADMIN_EMAIL']],
  [['DATABASE_CA_FILE', 'REDIS_URL'], ['DATABASE_URL']],
  [['MAIL_FROM'], ['SMTP_URL']]
];

const SCHEMES: Record<string, string[]> = {
  DATABASE_URL: ['mysql'],
  REDIS_URL: ['redis', 'rediss'],
  SMTP_URL: ['smtp', 'smtps'],
  S3_ENDPOINT: ['http', 'https'],
  PUBLIC_URL: ['http', 'https']
};

function faultsIn(env: Env): string[] {
  const faults: string[] = [];
  for (const [names, needed] of NEEDS) {
    const set = names.find((name) => env[name]);
    const missing = needed.filter((name) => !env[name]);
    if (set && missing.length) faults.push(`${set} is set, so ${missing.join(' and ')} must be set too`);
  }
  for (const [name, schemes] of Object.entries(SCHEMES)) {
    const url = env[name];
    if (url && !(URL.canParse(url) && schemes.includes(new URL(url).protocol.slice(0, -1)))) {
      faults.push(`${name} must be an address that starts with ${schemes.map((s) => `${s}://`).join(' or ')}`);
    }
  }
  for (const [name, values] of Object.entries({ RATE_LIMIT: ['on', 'off'], LOG_LEVEL: LOG_LEVELS })) {
    if (env[name] && !values.includes(env[name])) faults.push(`${name} must be one of: ${values.join(', ')}`);
  }
  if (env.PORT && !(/^\d+$/.test(env.PORT) && Number(env.PORT) < 65_536)) {
    faults.push('PORT must be a number from 0 to 65535');
  }
  if (env.DATABASE_CA_FILE && !existsSync(env.DATABASE_CA_FILE)) {
    faults.push(`DATABASE_CA_FILE names ${env.DATABASE_CA_FILE}, which is not there`);
  }
  if (!env.DATA_DIR && process.cwd().split(sep).includes('node_modules')) {
    faults.push(
      'DATA_DIR must be set here: by default it would be inside node_modules, which the next install deletes'
    );
  }
  const proxies = proxiesIn(env.TRUST_PROXY);
  if (typeof proxies === 'string' && !proxies.split(',').every((range) => isIP(range.trim().replace(/\/\d+$/, '')))) {
    faults.push('TRUST_PROXY must be true, the number of proxies, or their addresses separated by commas');
  }
  if (env.ADMIN_EMAIL && env.ADMIN_PASSWORD) {
    const admin = { email: env.ADMIN_EMAIL, password: env.ADMIN_PASSWORD };
    const { issues } = check(acceptInviteSchema.pick(['email', 'password']), admin);
    const fault = { email: 'ADMIN_EMAIL must be an email address', password: 'ADMIN_PASSWORD must have 8 to 72 bytes' };
    faults.push(...issues.map(({ field }) => fault[field as keyof typeof fault]));
  }
  return faults;
}

/** `true`, the number of proxies in front, or their addresses and ranges separated by commas. */
function proxiesIn(setting = 'false'): boolean | number | string {
  if (setting === 'true' || setting === 'false') return setting === 'true';
  return /^\d+$/.test(setting) ? Number(setting) : setting;
}

/** Every setting, read once from the environment. A blank one counts as not set. */
export class Config {
  readonly host: string;
  readonly port: number;
  readonly dataDir: string;
  readonly backupDir: string;
  readonly webDir: string;
  readonly publicUrl?: string;
  readonly trustProxy: boolean | number | string;
  readonly rateLimit: boolean;
  readonly logLevel: string;
  readonly admin?: { email: string; password: string };
  readonly mysql?: { url: string; caFile?: string };
  readonly redisUrl?: string;
  readonly s3?: S3Config;
  readonly mail?: { url: string; from?: string };

  constructor(given: Env) {
    const env: Env = Object.fromEntries(Object.entries(given).filter(([, value]) => value));
    const faults = faultsIn(env);
    if (faults.length) throw new StartError(faults.join('\n'));

    this.host = env.HOST ?? '127.0.0.1';
    this.port = Number(env.PORT ?? 8000);
    this.dataDir = resolve(env.DATA_DIR ?? 'data');
    this.backupDir = resolve(env.BACKUP_DIR ?? join(this.dataDir, 'backups'));
    this.webDir = resolve(env.WEB_DIR ?? 'dist/web');
    this.publicUrl = env.PUBLIC_URL?.replace(/\/+$/, '');
    this.trustProxy = proxiesIn(env.TRUST_PROXY);
    this.rateLimit = env.RATE_LIMIT !== 'off';
    this.logLevel = env.LOG_LEVEL ?? 'info';
    this.redisUrl = env.REDIS_URL;
    if (env.ADMIN_EMAIL && env.ADMIN_PASSWORD) this.admin = { email: env.ADMIN_EMAIL, password: env.ADMIN_PASSWORD };
    if (env.DATABASE_URL) this.mysql = { url: env.DATABASE_URL, caFile: env.DATABASE_CA_FILE };
    if (env.SMTP_URL) this.mail = { url: env.SMTP_URL, from: env.MAIL_FROM };
    if (env.S3_BUCKET && env.S3_ACCESS_KEY_ID && env.S3_SECRET_ACCESS_KEY) {
      this.s3 = {
        bucket: env.S3_BUCKET,
        endpoint: env.S3_ENDPOINT,
        region: env.S3_REGION ?? 'us-east-1',
        accessKeyId: env.S3_ACCESS_KEY_ID,
        secretAccessKey: env.S3_SECRET_ACCESS_KEY
      };
    }
  }
}
