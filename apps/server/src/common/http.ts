import { randomUUID } from 'node:crypto';
import { gzip, gzipSync } from 'node:zlib';
import multipart from '@fastify/multipart';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { LIMITS } from '@ovens/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Config } from '../config/config';
import type { Log } from '../shared/log';
import { serialize } from './json';
import { refusalFor } from './refusal.filter';

/** Below this, compressing saves less than a packet or two. */
const LEAST_COMPRESSED = 2_048;
/** Up to this, handing a reply to another thread and back takes longer than compressing it. */
const MOST_COMPRESSED_IN_LINE = 131_072;
const GZIP = { level: 2 };

export const httpAdapter = ({ trustProxy }: Config) =>
  new FastifyAdapter({
    trustProxy: typeof trustProxy === 'number' ? (_address: string, hop: number) => hop < trustProxy : trustProxy,
    bodyLimit: LIMITS.jsonBytes,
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
  fastify.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null, undefined)
  );
  fastify.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes.length ? bytes : undefined)
  );
  void fastify.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 20, fieldSize: LIMITS.paragraph }
  });
}

function compressLargeReplies(fastify: FastifyInstance): void {
  fastify.addHook('onSend', (request, reply, payload, done) => {
    const large = (typeof payload === 'string' || Buffer.isBuffer(payload)) && payload.length >= LEAST_COMPRESSED;
    if (!large || !/\bgzip\b(?!;q=0(?!\.\d*[1-9]))/.test(request.headers['accept-encoding']?.toString() ?? '')) {
      return done(null, payload);
    }
    reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
    if (payload.length <= MOST_COMPRESSED_IN_LINE) return done(null, gzipSync(payload, GZIP));
    gzip(payload, GZIP, (error, bytes) => (error ? done(error) : done(null, bytes)));
  });
}

export function configureHttp(fastify: FastifyInstance, log: Log): void {
  fastify.decorateRequest('signedIn');
  // Fastify sends bytes from a serializer too, though its types name only text.
  fastify.setReplySerializer(serialize as (reply: unknown) => string);
  readBodies(fastify);
  compressLargeReplies(fastify);

  fastify.addHook('onRequest', (request, reply, done) => {
    reply.headers({ 'x-request-id': request.id, 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' });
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
