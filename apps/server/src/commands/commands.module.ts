import { Global, Module } from '@nestjs/common';
import { CommandsService } from './commands.service';
import { Imports } from './imports';
import { Receipts } from './receipts';
import { UnitWriter } from './unit-writer';

const providers = [CommandsService, Imports, Receipts, UnitWriter];

@Global()
@Module({ providers, exports: providers })
export class CommandsModule {}
