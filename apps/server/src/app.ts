import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module';
import { upgrade } from './backup/safe-upgrade';
import { configureHttp, httpAdapter } from './common/http';
import type { Config } from './config/config';
import { serveOpenApi } from './openapi/openapi';
import { Database } from './shared/database/database';
import { Log } from './shared/log';
import { SharedModule } from './shared/shared.module';
import { serveWebApp } from './web/web-app';

const CORS = {
  // Tokens travel in a header, never in a cookie, so another origin gains nothing by being allowed.
  origin: '*',
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: '*',
  maxAge: 7_200
};

/** The whole server on migrated data. It starts with `init` or `listen`, and `close` finishes what is in flight. */
export async function createApp(config: Config): Promise<NestFastifyApplication> {
  await upgrade(config);
  const database = await Database.open(config);
  try {
    const root = { module: AppModule, imports: [SharedModule.over(config, database)] };
    const options = { logger: false as const, bodyParser: false, abortOnError: false };
    const app = await NestFactory.create<NestFastifyApplication>(root, httpAdapter(config), options);
    const fastify = app.getHttpAdapter().getInstance();
    app.enableCors(CORS);
    await configureHttp(fastify, app.get(Log));
    serveWebApp(fastify, config.webDir);
    serveOpenApi(app);
    return app;
  } catch (error) {
    await database.close();
    throw error;
  }
}
