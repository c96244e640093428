import { existsSync } from 'node:fs';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { notFound } from '@ovens/domain';
import type { FastifyInstance } from 'fastify';

/** The bundler puts a digest of the content in these names, so they never change. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.(br|gz))?$/;
/** A missing script or image is an error. Any other path is one of the app's screens. */
const ASSET = /^\/app\/(_expo|assets)\//;

const PAGE_HEADERS = {
  // Scripts come from this server alone. The sign-in screen may point the app at another server.
  'content-security-policy': [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "font-src 'self' data:",
    "media-src 'self' blob:",
    "worker-src 'self' blob:",
    "frame-src 'self' blob:",
    'connect-src * blob: data:',
    "base-uri 'self'",
    "frame-ancestors 'none'"
  ].join('; '),
  'referrer-policy': 'no-referrer',
  'permissions-policy': 'camera=(self), microphone=(), geolocation=()'
};

/** Serves the web build under /app. */
export function serveWebApp(fastify: FastifyInstance, root: string): void {
  for (const path of ['/', '/app']) fastify.get(path, (_request, reply) => reply.redirect('/app/'));
  if (!existsSync(join(root, 'index.html'))) return;

  void fastify.register(
    async (app) => {
      await app.register(serveStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, path) {
          const cache = HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
          void reply.headers({ ...PAGE_HEADERS, 'cache-control': cache, vary: 'accept-encoding' });
        }
      });
      app.setNotFoundHandler(({ method, url }, reply) => {
        if (!['GET', 'HEAD'].includes(method) || ASSET.test(url)) return reply.status(404).send(notFound().body);
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' }
  );
}
