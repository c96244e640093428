import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { LIMITS, notFound, Refusal, refuse } from '@ovens/domain';
import type { FastifyReply } from 'fastify';
import { Log } from '../shared/log';

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|ER_DISK_FULL\w*|ER_RECORD_FILE_FULL)$/;
const NO_DATABASE =
  /^(ECONN\w+|ETIMEDOUT|EPIPE|ENOTFOUND|PROTOCOL_CONNECTION_LOST|ER_SERVER_SHUTDOWN|ER_CON_COUNT_ERROR|ER_LOCK_\w+|SQLITE_BUSY\w*)$/;

const BUSY_RETRY_SECONDS = 5;

export const megabytes = (bytes: number) => bytes / 2 ** 20;

/** Whatever was thrown, Fastify's own errors too, in the domain's words. */
export function refusalFor(error: unknown, bodyLimit: number = LIMITS.jsonBytes): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', statusCode = 500 } = (error ?? {}) as { code?: string; statusCode?: number };
  const status = error instanceof HttpException ? error.getStatus() : statusCode;
  if (status === 403 || status === 404 || status === 414) return notFound();
  if (status === 413) return refuse('body_too_large', { max: megabytes(bodyLimit) }, 413);
  if (status < 500) return refuse('malformed');
  if (DISK_FULL.test(code)) return refuse('disk_full', undefined, 507);
  if (NO_DATABASE.test(code)) return refuse('unavailable', { part: 'database' }, 503);
  return refuse('server_error', undefined, 500);
}

/** A database driver's error carries its query, values included, so only these parts are logged. */
function describe(error: unknown): object {
  const { code, stack, cause } = error as Error & { code?: string };
  return { code, stack, cause: cause ? describe(cause) : undefined };
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const { status, body } = refusalFor(error, reply.request.routeOptions.bodyLimit);
    const isBusy = body.code === 'busy';
    if (status >= 500 && !isBusy)
      this.log.error({ requestId: reply.request.id, error: describe(error ?? {}) }, 'request failed');
    if (reply.raw.headersSent) return void reply.raw.destroy();
    if (status === 429) reply.header('retry-after', body.params?.seconds);
    if (isBusy) reply.header('retry-after', BUSY_RETRY_SECONDS);
    reply.removeHeader('content-disposition').header('cache-control', 'no-store');
    void reply.status(status).type('application/json; charset=utf-8').send(JSON.stringify(body));
  }
}
