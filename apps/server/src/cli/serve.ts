import type { AddressInfo } from 'node:net';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AuthService } from '../auth/auth.service';
import { StartError, type Config } from '../config/config';
import { checkpointInBackground } from '../shared/database/checkpoints';
import { Database } from '../shared/database/database';
import { Log } from '../shared/log';

/** A connection that is still open this long after the signal is cut. Its phone sends the request again. */
const GRACE_MS = 15_000;
/** If the server has not stopped by then, something of its own is stuck. */
const GIVE_UP_MS = 28_000;

function stopOnSignal(app: NestFastifyApplication, stallMs: number, endCheckpoints?: () => Promise<void>): void {
  let stopping = false;
  const stop = () => {
    if (stopping) return;
    stopping = true;
    setTimeout(() => app.getHttpServer().closeAllConnections(), Math.min(GRACE_MS, stallMs)).unref();
    setTimeout(() => process.exit(1), GIVE_UP_MS).unref();
    void app
      .close()
      .then(endCheckpoints)
      .then(() => process.exit(0));
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
}

/** Listens until told to stop, and says where. */
export async function serve(app: NestFastifyApplication, config: Config): Promise<void> {
  const { host, port, publicUrl, stallMs, mysql, dataDir } = config;
  await app.listen(port, host).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    throw error.syscall ? new StartError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`) : error;
  });
  const { engine } = app.get(Database);
  stopOnSignal(app, stallMs, mysql ? undefined : await checkpointInBackground(engine, dataDir, app.get(Log)));

  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  const address = publicUrl ?? `http://${name}:${(app.getHttpServer().address() as AddressInfo).port}`;
  const code = await app.get(AuthService).pendingSetupCode();
  console.log(`Ready at ${address}/app/`);
  console.log(`Connect a phone at ${address}/connect`);
  if (code) console.log(`Set up the first admin, once, at ${address}/app/setup#code=${code}`);
}
