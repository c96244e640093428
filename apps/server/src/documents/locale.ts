import { createParamDecorator } from '@nestjs/common';
import { LANGUAGES } from '@ovens/domain';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** The first of an `Accept-Language` header's choices that documents are written in, such as `es-MX`. */
export function localeIn(header: string | undefined): string | undefined {
  for (const tag of new Negotiator({ headers: { 'accept-language': header } }).languages()) {
    const [, named, region] = /^([a-z]+)(-(?:[a-z]{2}|\d{3})\b)?/i.exec(tag) ?? [];
    const language = LANGUAGES.find((candidate) => candidate === named?.toLowerCase());
    if (language) return `${language}${region?.toUpperCase() ?? ''}`;
  }
  return undefined;
}

/** The caller's locale, if they named one that documents are written in. */
export const Locale = createParamDecorator((_data, context) =>
  localeIn(context.switchToHttp().getRequest<FastifyRequest>().headers['accept-language'])
);
