import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const { TEST_DATABASE_URL, TEST_DATABASE_CA_FILE, TEST_REDIS_URL } = process.env;

async function onMysql(statement) {
  const ssl = TEST_DATABASE_CA_FILE ? { ssl: { ca: await readFile(TEST_DATABASE_CA_FILE) } } : {};
  const connection = await (await import('mysql2/promise')).createConnection({ uri: TEST_DATABASE_URL, ...ssl });
  await connection.query(statement).finally(() => connection.end());
}

/**
 * The settings for an empty factory: a temporary folder, and the services that TEST_DATABASE_URL (a MySQL server on
 * which it may create databases, with TEST_DATABASE_CA_FILE), TEST_REDIS_URL and TEST_S3_* (a bucket that exists) name.
 */
export async function emptyStorage() {
  const env: Record<string, string> = { DATA_DIR: await mkdtemp(join(tmpdir(), 'ovens-')) };
  for (const [name, value] of Object.entries(process.env)) if (name.startsWith('TEST_S3_')) env[name.slice(5)] = value;
  // A busy machine must not miss a deadline. The tests of deadlines set their own.
  env.SERVICE_TIMEOUT = '120';
  const database = `ovens_${randomUUID().replaceAll('-', '')}`;
  if (TEST_DATABASE_URL) {
    await onMysql(`create database ${database}`);
    const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: `/${database}` });
    Object.assign(env, { DATABASE_URL: url.href, DATABASE_CA_FILE: TEST_DATABASE_CA_FILE, REDIS_URL: TEST_REDIS_URL });
  }
  return {
    env,
    async discard() {
      await rm(env.DATA_DIR, { recursive: true, force: true });
      if (TEST_DATABASE_URL) await onMysql(`drop database ${database}`);
    }
  };
}
