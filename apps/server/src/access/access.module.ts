import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { SessionsService } from './sessions.service';

@Global()
@Module({ providers: [SessionsService, { provide: APP_GUARD, useClass: AccessGuard }], exports: [SessionsService] })
export class AccessModule {}
