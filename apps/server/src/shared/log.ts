import pino from 'pino';
import type { Config } from '../config/config';

/** JSON lines on standard output. No header, query or body is ever passed in, so no token or password can be. */
export abstract class Log {
  abstract info: pino.LogFn;
  abstract warn: pino.LogFn;
  abstract error: pino.LogFn;
}

export const openLog = ({ logLevel }: Config): Log =>
  logLevel === 'silent'
    ? pino({ enabled: false }, { write() {} })
    : pino({ level: logLevel, timestamp: pino.stdTimeFunctions.isoTime }, pino.destination({ sync: false }));
