import { Controller, Get, Patch } from '@nestjs/common';
import { settingsSchema, type SettingsInput } from '@ovens/domain';
import { From, ValidBody, type Sender } from '../common/caller';
import { SettingsService } from './settings.service';

@Controller('settings')
export class SettingsController {
  constructor(private readonly settings: SettingsService) {}

  @Get()
  get() {
    return this.settings.get();
  }

  @Patch()
  edit(@From() sender: Sender, @ValidBody(settingsSchema) changes: SettingsInput) {
    return this.settings.edit(sender, changes);
  }
}
