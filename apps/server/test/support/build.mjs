import { join } from 'node:path';
import { buildServer } from '../../../../scripts/lib/build-server.mjs';
import { ROOT } from '../../../../scripts/lib/run.mjs';

/** Apart from dist/, from which a server may be running. */
export default () => buildServer(join(ROOT, '.cache/server-under-test'));
