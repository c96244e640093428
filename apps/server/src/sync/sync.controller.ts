import { Controller, Get, HttpCode, Param, Post } from '@nestjs/common';
import { pullQuery, receiptsSchema, type Profile } from '@ovens/domain';
import { IsApp, ValidBody, ValidQuery, Who } from '../common/caller';
import { SyncService } from './sync.service';

@Controller()
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get('sync')
  pull(@Who() profile: Profile, @IsApp() isApp: boolean, @ValidQuery(pullQuery) { cursor }: { cursor?: string }) {
    return this.sync.pull(profile, isApp, cursor);
  }

  @Post('sync/receipts')
  @HttpCode(200)
  receipts(@Who() profile: Profile, @ValidBody(receiptsSchema) { keys }: { keys: string[] }) {
    return this.sync.knownReceipts(profile, keys);
  }

  @Post('sync/receipts/release')
  @HttpCode(200)
  release(@Who() profile: Profile, @ValidBody(receiptsSchema) { keys }: { keys: string[] }) {
    return this.sync.releaseReceipts(profile, keys);
  }

  @Get('units/:id/changes')
  unit(@Who() profile: Profile, @IsApp() isApp: boolean, @Param('id') id: string) {
    return this.sync.unit(profile, isApp, id);
  }
}
