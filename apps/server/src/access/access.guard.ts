import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { forbidden, mayCall, refuse, ROUTES, type Route } from '@ovens/domain';
import type { FastifyRequest } from 'fastify';
import { SessionsService } from './sessions.service';
import { RateLimits } from '../shared/limits/rate-limits';

const isListed = (route: string): route is Route => route in ROUTES;

/** Lets through those whom `ROUTES` names. A route that it does not list is refused. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly sessions: SessionsService,
    private readonly limits: RateLimits
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const route = `${request.method === 'HEAD' ? 'GET' : request.method} ${request.routeOptions.url}`;
    if (!isListed(route)) throw forbidden();
    if (ROUTES[route] === 'public') return true;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const signedIn = token && (await this.sessions.fromToken(token));
    if (!signedIn) throw refuse('unauthorized', undefined, 401);
    request.signedIn = signedIn;
    await this.limits.countRequest(signedIn.profile.id);
    if (!mayCall(signedIn.profile.role, route)) throw forbidden();
    return true;
  }
}
