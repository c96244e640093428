import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import {
  commandTypeAt,
  forbidden,
  mayCall,
  needsUpdate,
  Refusal,
  refuse,
  ROUTES,
  updateNeeded,
  type Command,
  type Route
} from '@ovens/domain';
import type { FastifyRequest } from 'fastify';
import { CommandsService } from '../commands/commands.service';
import { commandIn } from '../common/caller';
import { RateLimits } from '../shared/limits/rate-limits';
import { SessionsService } from './sessions.service';

const isListed = (route: string): route is Route => route in ROUTES;

function readableCommandIn(request: FastifyRequest, route: Route): Command | undefined {
  const type = commandTypeAt(route);
  try {
    return type && commandIn(request, type);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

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
    if (!outdated && mayCall(session.profile.role, route)) return true;

    // The edit goes no further, so any bad news in it must hold the unit from here.
    const refusal = outdated ? updateNeeded() : forbidden();
    const command = readableCommandIn(request, route);
    if (command) await this.commands.turnAway(session.profile, command, refusal);
    throw refusal;
  }
}
