import { randomUUID } from 'node:crypto';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import multipart from '@fastify/multipart';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { LIMITS } from '@ovens/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Config } from '../config/config';
import type { Log } from '../shared/log';
import { cutLongLists } from './long-lists';
import { refusalFor } from './refusal.filter';
import { dropIfStalled, LONGEST_ARRIVAL_MS } from './stalls';

const COMPRESSION: FastifyCompressOptions = {
  encodings: ['gzip'],
  zlibOptions: { level: 2 },
  // Below this, a reply fits in 1 kB with its headers as it is.
  threshold: 600,
  // Up to this, handing a reply to another thread and back takes longer than compressing it.
  syncThreshold: 131_072,
  globalDecompression: false
};

export const httpAdapter = ({ trustProxy, stallMs }: Config) =>
  new FastifyAdapter({
    trustProxy: typeof trustProxy === 'number' ? (_address: string, hop: number) => hop < trustProxy : trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    connectionTimeout: stallMs,
    requestTimeout: LONGEST_ARRIVAL_MS,
    genReqId: () => randomUUID(),
    routerOptions: { maxParamLength: 3 * LIMITS.code },
    skipMiddie: true,
    multipart: false,
    // A request that is already on an open connection when the server is told to stop is served, not turned away.
    return503OnClosing: false,
    frameworkErrors(error: Error, _request: unknown, reply: FastifyReply) {
      const { status, body } = refusalFor(error);
      void reply.status(status).send(body);
    }
  });

/** JSON is parsed, multipart is left for its route to read, and anything else arrives as bytes. */
function readBodies(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length) void cutLongLists(bytes).then((json) => parseJson(request, json.toString(), done), done);
    else done(null, undefined);
  });
  fastify.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes.length ? bytes : undefined)
  );
  void fastify.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 20, parts: 21, fieldSize: LIMITS.paragraph }
  });
}

export async function configureHttp(fastify: FastifyInstance, log: Log): Promise<void> {
  fastify.decorateRequest('signedIn');
  fastify.decorateRequest('command');
  readBodies(fastify);
  // It hooks each route as that is added, so it must have loaded before the first one.
  await fastify.register(compress, COMPRESSION);

  // These go with every reply, a phone's smallest too. Headers that only a page needs are in `web/`.
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.headers({ 'x-request-id': request.id, 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' });
    reply.raw.on('timeout', dropIfStalled);
    done();
  });
  fastify.addHook('onResponse', ({ id, method, url, ip, signedIn }, reply, done) => {
    const [status, ms] = [reply.statusCode, Math.round(reply.elapsedTime)];
    log.info(
      { requestId: id, method, path: url.split('?')[0], status, ms, ip, userId: signedIn?.profile.id },
      'request'
    );
    done();
  });
}
