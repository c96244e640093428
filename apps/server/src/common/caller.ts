import { randomUUID } from 'node:crypto';
import { createParamDecorator } from '@nestjs/common';
import {
  HEADERS,
  invalidField,
  LIMITS,
  parse,
  prefersChanges,
  readCommand,
  sendsProtocol,
  type Actor,
  type Command,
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
  /** It comes from a phone's queue, and its reply is an `Applied`. */
  queued?: boolean;
  /** The `seq` at which that phone holds the task. */
  taskSeq?: number;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the guard on every route that is not public. */
    signedIn: SignedIn;
    /** Set by `readEarly`. */
    command?: Command;
  }
}

const MOST_KEY_LENGTH = 3 * LIMITS.code;

const fromRequest = (read: (request: FastifyRequest) => unknown) =>
  createParamDecorator((_data, context) => read(context.switchToHttp().getRequest()))();

function senderOf({ headers, signedIn }: FastifyRequest): Sender {
  const header = (name: string) => headers[name]?.toString() || undefined;
  const key = header(HEADERS.idempotencyKey);
  if (key && key.length > MOST_KEY_LENGTH) throw invalidField('Idempotency-Key', 'too_long', { max: MOST_KEY_LENGTH });
  const taskSeq = Number(header(HEADERS.taskSeq));
  return { actor: signedIn.profile, key, epoch: header(HEADERS.epoch), queued: prefersChanges(headers), taskSeq };
}

/** The request's body as it was sent. */
export const SentBody = () => fromRequest(({ body = {} }) => body);

/** The caller's `Profile`, which is also their `Actor`. */
export const Who = () => fromRequest((request) => request.signedIn.profile);

/** The caller's `SignedIn`. */
export const WhoseSession = () => fromRequest((request) => request.signedIn);

/** The `Sender` of a write. */
export const From = () => fromRequest(senderOf);

export const ValidBody = (schema: AnySchema) =>
  fromRequest(({ body }) => parse(schema, body === undefined ? {} : body));
export const ValidQuery = (schema: AnySchema) => fromRequest(({ query }) => parse(schema, query));

const commandIn = ({ method, params, query, body = {} }: FastifyRequest, type: CommandType): Command =>
  readCommand(type, params ?? {}, method === 'DELETE' ? query : body, randomUUID);

/** Throws now whatever `From` and `AsCommand` would throw, and keeps the command so that it is read only once. */
export function readEarly(request: FastifyRequest, type: CommandType): void {
  senderOf(request);
  request.command = commandIn(request, type);
}

/** The request as the domain's `Command` of this type. */
export const AsCommand = (type: CommandType) => fromRequest((request) => request.command ?? commandIn(request, type));

/** Whether the caller sent the protocol number, and so reads packed tasks and patches. */
export const IsApp = () => fromRequest(({ headers }) => sendsProtocol(headers));

/** The scheme and host by which the caller reached this server. */
export const Origin = () => fromRequest(({ protocol, host }) => `${protocol}://${host}`);
