import { existsSync } from 'node:fs';
import { join } from 'node:path';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import serveStatic from '@fastify/static';
import { notFound } from '@ovens/domain';
import type { FastifyInstance } from 'fastify';

/** The bundler puts a digest of the content in these names, so they never change. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.(br|gz))?$/;
/** A missing script or image is an error. Any other path is one of the app's screens. */
const ASSET = /^\/app\/(_expo|assets)\//;

const PAGE_SECURITY: FastifyHelmetOptions = {
  // A factory may serve plain HTTP on its own network, so nothing here insists on HTTPS. That is the proxy's job.
  strictTransportSecurity: false,
  xFrameOptions: { action: 'deny' },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      mediaSrc: ["'self'", 'blob:'],
      workerSrc: ["'self'", 'blob:'],
      frameSrc: ["'self'", 'blob:'],
      // The sign-in screen may point the app at another server.
      connectSrc: ['*', 'blob:', 'data:'],
      baseUri: ["'self'"],
      frameAncestors: ["'none'"]
    }
  }
};
const PERMISSIONS = 'camera=(self), microphone=(), geolocation=()';

/** Serves the web build under /app. */
export function serveWebApp(fastify: FastifyInstance, root: string): void {
  for (const path of ['/', '/app']) fastify.get(path, (_request, reply) => reply.redirect('/app/'));
  if (!existsSync(join(root, 'index.html'))) return;

  void fastify.register(
    async (app) => {
      await app.register(helmet, PAGE_SECURITY);
      await app.register(serveStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, path) {
          const cache = HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
          void reply.headers({ 'permissions-policy': PERMISSIONS, 'cache-control': cache, vary: 'accept-encoding' });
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
