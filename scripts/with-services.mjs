// Runs a command while MySQL, Valkey and SeaweedFS are up on loopback, with the TEST_* settings that name them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { installIfNeeded } from './lib/install.mjs';
import { installServices } from './services/install.mjs';
import { Programs } from './services/programs.mjs';

const [command, ...args] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node scripts/with-services.mjs <command> [arguments]');
  process.exit(1);
}

installIfNeeded();
// The SDK is pinned to a release that supports Node 20, and would say so once for every test file.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
const { startMysql, startSeaweed, startValkey } = await import('./services/start.mjs');
const programs = new Programs(installServices());
console.log('Starting MySQL, Valkey and SeaweedFS.');
const settings = await Promise.all([startMysql, startValkey, startSeaweed].map((start) => start(programs)));

const env = Object.assign({ ...process.env, TEST_SERVICES_BIN: programs.bin }, ...settings);
const child = spawn(command, args, { env, stdio: 'inherit' });
process.on('exit', () => child.kill());
const [status] = await once(child, 'exit');
process.exit(status ?? 1);
