import pino from 'pino';
import type { Config } from '../config/config';

/** JSON lines on standard output. No header, query or body is ever passed in, so no token or password can be. */
export abstract class Log {
  abstract info: pino.LogFn;
  abstract warn: pino.LogFn;
  abstract error: pino.LogFn;
}

const MOST_UNWRITTEN_BYTES = 2 ** 24;

export function openLog({ logLevel }: Config): Log {
  if (logLevel === 'silent') return pino({ enabled: false }, { write() {} });
  // A log that cannot be written, as on a full disk, loses lines. It neither stops the server nor, by retrying
  // for ever on exit, keeps it from stopping.
  const output = pino.destination({ sync: false, maxLength: MOST_UNWRITTEN_BYTES });
  output.on('error', () => (output.flushSync = () => {}));
  return pino({ level: logLevel, timestamp: pino.stdTimeFunctions.isoTime }, output);
}
