import { Global, Module } from '@nestjs/common';
import { CommandsService } from './commands.service';
import { Receipts } from './receipts';
import { UnitWriter } from './unit-writer';

const providers = [CommandsService, Receipts, UnitWriter];

@Global()
@Module({ providers, exports: providers })
export class CommandsModule {}
