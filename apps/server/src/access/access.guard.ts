import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import {
  commandTypeAt,
  forbidden,
  mayCall,
  mayCarryNews,
  needsUpdate,
  Refusal,
  refuse,
  ROUTES,
  salvageCommand,
  updateNeeded,
  type Route
} from '@ovens/domain';
import type { FastifyRequest } from 'fastify';
import { CommandsService } from '../commands/commands.service';
import { readEarly } from '../common/caller';
import { RateLimits } from '../shared/limits/rate-limits';
import { SessionsService } from './sessions.service';

const isListed = (route: string): route is Route => route in ROUTES;

/** Lets through those whom `ROUTES` names, if their app is one that this server can serve. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly sessions: SessionsService,
    private readonly limits: RateLimits,
    private readonly commands: CommandsService
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const route = `${request.method === 'HEAD' ? 'GET' : request.method} ${request.routeOptions.url}`;
    if (!isListed(route)) throw forbidden();
    const outdated = needsUpdate(route, request.headers);
    if (ROUTES[route] === 'public') {
      if (outdated) throw updateNeeded();
      return true;
    }

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token ? await this.sessions.fromToken(token) : {};
    if (!('profile' in session)) {
      throw outdated ? updateNeeded() : refuse('unauthorized', session.because && { because: session.because }, 401);
    }
    request.signedIn = session;
    await this.limits.countRequest(session.profile.id);
    const type = commandTypeAt(route);
    const newsType = type && mayCarryNews(type) ? type : undefined;
    try {
      if (outdated) throw updateNeeded();
      if (!mayCall(session.profile.role, route)) throw forbidden();
      if (newsType) readEarly(request, newsType);
      return true;
    } catch (error) {
      // The edit goes no further, so any bad news in it must hold the unit from here.
      const command = newsType && salvageCommand(newsType, request.params ?? {}, request.body);
      if (command && error instanceof Refusal) await this.commands.turnAway(session.profile, command, error);
      throw error;
    }
  }
}
