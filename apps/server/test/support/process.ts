import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ADMIN, TestServer } from './server';
import { emptyStorage } from './storage';

export const ROOT = join(__dirname, '../../../..');
export const BUILT = [process.execPath, join(ROOT, '.cache/server-under-test/main.js')];

const cleanups = [];
/** Runs once the test file is over, passed or not, last in first out. */
export const finallyDo = (cleanup) => void cleanups.push(cleanup);
afterAll(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup();
});

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'ovens-'));
  finallyDo(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings for an empty factory on SQLite and a folder. */
export const folderStorage = (): Record<string, string> => ({ DATA_DIR: temporaryFolder() });

/** Like `emptyStorage`, with a bucket of its own, so that no file is there unless it was copied. */
export async function ownStorage() {
  const { env, discard } = await emptyStorage();
  finallyDo(discard);
  if (!env.S3_BUCKET) return env;
  const { S3 } = await import('@aws-sdk/client-s3');
  const credentials = { accessKeyId: env.S3_ACCESS_KEY_ID, secretAccessKey: env.S3_SECRET_ACCESS_KEY };
  const s3 = new S3({ endpoint: env.S3_ENDPOINT, region: 'us-east-1', forcePathStyle: true, credentials });
  const Bucket = `ovens-${randomUUID()}`;
  await s3.createBucket({ Bucket }).finally(() => s3.destroy());
  return { ...env, S3_BUCKET: Bucket };
}

/** Starts a program with these settings and no others. */
export function launch([program, ...args], env = {}, cwd = tmpdir()) {
  const child = spawn(program, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  const running = {
    pid: child.pid,
    output: '',
    over: false,
    ended: once(child, 'close').then(([status]) => {
      running.over = true;
      return { status, output: running.output };
    }),
    signal(name: NodeJS.Signals) {
      child.kill(name);
      return running.ended;
    }
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (running.output += text));
  finallyDo(() => running.signal('SIGKILL'));
  return running;
}

/** Runs one of the server's commands to its end, and gives `{ status, output }`. */
export const command = (env, ...args) => launch([...BUILT, ...args], env).ended;

/** The output of a command that has to succeed. */
export async function succeed(env, ...args) {
  const { status, output } = await command(env, ...args);
  if (status !== 0) throw new Error(`“${args.join(' ')}” failed:\n${output}`);
  return output;
}

export const backUp = async (env, ...args) => /Backed up .* to (.+)/.exec(await succeed(env, 'backup', ...args))[1];

export const refusal = (text) => ({ status: 1, output: expect.stringContaining(text) });

/** The built server as a process of its own. While it is down, it has no `url`. */
export class ServerProcess extends TestServer {
  running: ReturnType<typeof launch>;

  constructor(
    env,
    private readonly program = BUILT,
    private readonly cwd?: string
  ) {
    const admin = { ADMIN_EMAIL: ADMIN.email, ADMIN_PASSWORD: ADMIN.password };
    super({ PORT: '0', RATE_LIMIT: 'off', LOG_LEVEL: 'error', ...admin, ...env });
  }

  override async start() {
    const running = (this.running = launch(this.program, this.env, this.cwd));
    const address = () => /Ready at (\S+)\/app\//.exec(running.output)?.[1];
    // Making tables on a busy MySQL can take long, so only the test's own timeout bounds this.
    while (!address() && !running.over) await sleep(10);
    if (!address()) throw new Error(`The server did not start:\n${running.output}`);
    this.url = address();
  }

  override async restart() {
    await this.stop();
    await this.start();
  }

  override async stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.url = undefined;
    return this.running.signal(signal);
  }
}

export async function startProcess(env, program?, cwd?) {
  const server = new ServerProcess(env, program, cwd);
  await server.start();
  server.admin = await server.signIn(ADMIN.email);
  return server;
}
