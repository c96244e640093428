import { join, resolve } from 'node:path';
import { ValidationError } from 'yup';
import { envSchema, type ValidEnv } from './env';

export type Env = Record<string, string | undefined>;

/** A service on another machine, and how long its answer is waited for. */
export interface Service {
  deadlineMs: number;
}

export interface MysqlConfig extends Service {
  url: string;
  caFile?: string;
}

export interface RedisConfig extends Service {
  url: string;
}

export interface S3Config extends Service {
  bucket: string;
  endpoint?: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** A fault that the operator can put right. It is printed without a stack. */
export class StartError extends Error {}

/** Names every fault at once, so that the operator need not find them one start at a time. */
function validate(given: Env): ValidEnv {
  const set = Object.fromEntries(Object.entries(given).filter(([, value]) => value));
  try {
    return envSchema.validateSync(set, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    throw error instanceof ValidationError ? new StartError(error.errors.join('\n')) : error;
  }
}

/** `true`, the number of proxies in front, or their addresses and ranges separated by commas. */
function proxiesIn(setting: string): boolean | number | string {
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
  readonly stallMs: number;
  readonly logLevel: string;
  readonly admin?: { email: string; password: string };
  readonly mysql?: MysqlConfig;
  readonly redis?: RedisConfig;
  readonly s3?: S3Config;
  readonly mail?: { url: string; from?: string };

  constructor(given: Env) {
    const env = validate(given);
    this.host = env.HOST;
    this.port = Number(env.PORT);
    this.dataDir = resolve(env.DATA_DIR ?? 'data');
    this.backupDir = resolve(env.BACKUP_DIR ?? join(this.dataDir, 'backups'));
    this.webDir = resolve(env.WEB_DIR);
    this.publicUrl = env.PUBLIC_URL?.replace(/\/+$/, '');
    this.trustProxy = proxiesIn(env.TRUST_PROXY);
    this.rateLimit = env.RATE_LIMIT !== 'off';
    this.stallMs = Number(env.STALL_SECONDS) * 1000;
    this.logLevel = env.LOG_LEVEL;
    if (env.ADMIN_EMAIL && env.ADMIN_PASSWORD) this.admin = { email: env.ADMIN_EMAIL, password: env.ADMIN_PASSWORD };
    const deadlineMs = Number(env.SERVICE_TIMEOUT) * 1000;
    if (env.DATABASE_URL) this.mysql = { url: env.DATABASE_URL, caFile: env.DATABASE_CA_FILE, deadlineMs };
    if (env.REDIS_URL) this.redis = { url: env.REDIS_URL, deadlineMs };
    if (env.SMTP_URL) this.mail = { url: env.SMTP_URL, from: env.MAIL_FROM };
    if (env.S3_BUCKET && env.S3_ACCESS_KEY_ID && env.S3_SECRET_ACCESS_KEY) {
      this.s3 = {
        bucket: env.S3_BUCKET,
        endpoint: env.S3_ENDPOINT,
        region: env.S3_REGION ?? 'us-east-1',
        accessKeyId: env.S3_ACCESS_KEY_ID,
        secretAccessKey: env.S3_SECRET_ACCESS_KEY,
        deadlineMs
      };
    }
  }
}
