import type { INestApplication } from '@nestjs/common';
import { SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { HEADERS, PREFER_CHANGES, PROTOCOL, ROUTES, type Audience, type Route } from '@ovens/domain';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { AnyObjectSchema } from 'yup';
import { operationOf, type Operation } from './operations';

const TEXT = { type: 'string' };
const FILE = { type: 'string', contentMediaType: 'application/octet-stream' };

const REFUSAL = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: TEXT,
    message: TEXT,
    params: { type: 'object', description: 'The values in the message, for wording it in another language' },
    issues: { type: 'array', description: 'Bad input: {field, code, message} for each field' },
    blockers: { type: 'array', description: 'A gate: {code, message, itemId?} for each thing in the way' },
    current: { type: 'object', description: 'With 409, the record that won' },
    changedBy: { type: 'object', description: 'With 409, its author: {id, name}' },
    items: { type: 'array', description: 'With 409, the items whose answers clashed, as they stand' },
    fields: { type: 'array', description: 'With 409, the names of the fields that clashed' },
    changes: { type: 'array', description: 'For a phone, the records that its write was judged on' }
  }
};

const WRITE_HEADERS = [
  { name: HEADERS.idempotencyKey, in: 'header', schema: TEXT, description: 'A repeat gets the first reply' },
  { name: HEADERS.prefer, in: 'header', schema: { ...TEXT, enum: [PREFER_CHANGES] }, description: 'For phones' },
  { name: HEADERS.epoch, in: 'header', schema: TEXT, description: 'For phones: the epoch of the last pull' },
  {
    name: HEADERS.taskSeq,
    in: 'header',
    schema: { type: 'integer' },
    description: 'For phones: the seq of the task as held'
  }
];

const PROTOCOL_HEADER = {
  name: HEADERS.protocol,
  in: 'header',
  schema: { type: 'integer', enum: [PROTOCOL] },
  description: 'For phones. Any other number is refused with 426'
};

function queryParameters(query?: AnyObjectSchema) {
  const { properties = {}, required = [] } = query ? convertSchema(query) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema
  }));
}

function contentOf(route: Route, { body }: Operation) {
  if (route.endsWith('/import') || route === 'POST /instruments/:id/certificate')
    return { 'multipart/form-data': { schema: { type: 'object', properties: { file: FILE }, required: ['file'] } } };
  if (!body) return undefined;
  const schema = convertSchema(body);
  if (route !== 'POST /attachments') return { 'application/json': { schema } };
  const withFile = { properties: { ...schema.properties, file: FILE }, required: [...(schema.required ?? []), 'file'] };
  return { 'multipart/form-data': { schema: { ...schema, ...withFile } } };
}

function describe(route: Route, method: string, path: string) {
  const operation = operationOf(route);
  const audience: Audience = ROUTES[route];
  const content = contentOf(route, operation);
  const who = { public: 'anyone', account: 'anyone signed in' };
  return {
    tags: [path.split('/')[1]],
    summary: operation.summary,
    description: `For ${typeof audience === 'string' ? who[audience] : audience.join(', ')}.`,
    security: audience === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({ name, in: 'path', required: true, schema: TEXT })),
      ...queryParameters(operation.query),
      ...(method === 'GET' || path.startsWith('/auth') || route === 'POST /bad-news' ? [] : WRITE_HEADERS),
      ...(route === 'POST /bad-news' ? [] : [PROTOCOL_HEADER])
    ],
    requestBody: content && { required: true, content },
    responses: {
      [method === 'POST' && !operation.plain ? 201 : 200]: {
        description: 'Done',
        content: { [operation.gives ?? 'application/json']: {} }
      },
      default: {
        description: 'Refused',
        content: { 'application/json': { schema: { $ref: '#/components/schemas/Refusal' } } }
      }
    }
  };
}

/** Made from the table that the guard reads and the schemas that validate requests. 3.1 takes JSON Schema as it is. */
function openApiDocument(): OpenAPIObject {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of Object.keys(ROUTES) as Route[]) {
    const [method, path] = route.split(' ') as [string, string];
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = describe(route, method, path);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Oven production API', version: '2', description: 'Lists answer {items, nextCursor}.' },
    paths,
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } }, schemas: { Refusal: REFUSAL } }
  } as OpenAPIObject;
}

export function serveOpenApi(app: INestApplication): void {
  // Left on, the page would send this server's address to an outside validator.
  const options = {
    swaggerOptions: { validatorUrl: null },
    raw: ['json' as const],
    customSiteTitle: 'Oven production API'
  };
  SwaggerModule.setup('api-docs', app, openApiDocument, options);
}
