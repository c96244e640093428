import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 120_000;

export async function freePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Programs that share a temporary folder, and end when this process does. */
export class Programs {
  folder = mkdtempSync(join(tmpdir(), 'ovens-services-'));
  #children = [];

  constructor(bin) {
    this.bin = bin;
    // Their data is thrown away, so nothing is gained by letting them shut down in order.
    process.on('exit', () => {
      for (const child of this.#children) child.kill('SIGKILL');
      rmSync(this.folder, { recursive: true, force: true, maxRetries: 10 });
    });
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));
  }

  /** Runs a program to its end. */
  async run(name, args) {
    const [status] = await once(this.#spawn(name, args), 'exit');
    if (status !== 0) throw this.#failure(name);
  }

  /** Starts a program, and settles once `probe` succeeds. */
  async start(name, args, probe, env) {
    const child = this.#spawn(name, args, env);
    for (const began = Date.now(); ; await sleep(200)) {
      try {
        return await probe();
      } catch (cause) {
        if (child.exitCode !== null || Date.now() - began > PATIENCE_MS) throw this.#failure(name, cause);
      }
    }
  }

  #spawn(name, args, env) {
    const log = openSync(join(this.folder, `${name}.log`), 'a');
    const options = { cwd: this.folder, stdio: ['ignore', log, log], env: { ...process.env, ...env } };
    const child = spawn(join(this.bin, name), args, options);
    this.#children.push(child);
    return child;
  }

  #failure(name, cause) {
    const log = readFileSync(join(this.folder, `${name}.log`), 'utf8');
    return new Error(`${name} did not start:\n${log.slice(-3000)}`, { cause });
  }
}
