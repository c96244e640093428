import { randomUUID } from 'node:crypto';
import { createParamDecorator } from '@nestjs/common';
import {
  HEADERS,
  invalidField,
  LIMITS,
  parse,
  PREFER_CHANGES,
  readCommand,
  type Actor,
  type CommandType,
  type Profile
} from '@ovens/domain';
import type { FastifyRequest } from 'fastify';
import type { AnySchema } from 'yup';

export interface SignedIn {
  sessionId: string;
  profile: Profile;
}

/** Who sends a write, and what its headers ask for. */
export interface Sender {
  actor: Actor;
  key?: string;
  epoch?: string;
  wantsChanges?: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the guard on every route that is not public. */
    signedIn: SignedIn;
  }
}

const MOST_KEY_LENGTH = 3 * LIMITS.code;

const fromRequest = (read: (request: FastifyRequest) => unknown) =>
  createParamDecorator((_data, context) => read(context.switchToHttp().getRequest()))();

function senderOf({ headers, signedIn }: FastifyRequest): Sender {
  const header = (name: string) => headers[name]?.toString() || undefined;
  const key = header(HEADERS.idempotencyKey);
  if (key && key.length > MOST_KEY_LENGTH) throw invalidField('Idempotency-Key', 'too_long', { max: MOST_KEY_LENGTH });
  const wantsChanges = header(HEADERS.prefer)?.includes(PREFER_CHANGES);
  return { actor: signedIn.profile, key, epoch: header(HEADERS.epoch), wantsChanges };
}

/** The caller's `Profile`, which is also their `Actor`. */
export const Who = () => fromRequest((request) => request.signedIn.profile);

/** The caller's `SignedIn`. */
export const WhoseSession = () => fromRequest((request) => request.signedIn);

/** The `Sender` of a write. */
export const From = () => fromRequest(senderOf);

export const ValidBody = (schema: AnySchema) =>
  fromRequest(({ body }) => parse(schema, body === undefined ? {} : body));
export const ValidQuery = (schema: AnySchema) => fromRequest(({ query }) => parse(schema, query));

/** The request as the domain's `Command` of this type. */
export const AsCommand = (type: CommandType) =>
  fromRequest(({ method, params, query, body = {} }) =>
    readCommand(type, params as { id?: string }, method === 'DELETE' ? query : body, randomUUID)
  );

/** The scheme and host by which the caller reached this server. */
export const Origin = () => fromRequest(({ protocol, host }) => `${protocol}://${host}`);
