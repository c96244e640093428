import { Injectable, type OnModuleInit } from '@nestjs/common';
import { editSettings, type FactorySettings, type SettingsInput } from '@ovens/domain';
import { Receipts } from '../commands/receipts';
import type { Sender } from '../common/caller';
import { Clock } from '../shared/clock';
import { Database } from '../shared/database/database';
import { saveTemplate } from '../store/templates.repository';
import { readSettings, saveSettings, storedSettings } from '../store/settings.repository';

@Injectable()
export class SettingsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly clock: Clock
  ) {}

  /** A new factory starts with the starter checklists, and the machine's time zone until an admin's device gives its own. */
  async onModuleInit(): Promise<void> {
    if (await storedSettings(this.database.reader)) return;
    const { starterSettings, starterTemplates } = await import('@ovens/domain/starter');
    await this.database.write(async (write) => {
      if (await storedSettings(write.db)) return;
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      await saveSettings(write, { ...starterSettings(timeZone), awaitsDevice: true });
      for (const template of starterTemplates(this.clock.now())) await saveTemplate(write, template, null);
    });
  }

  get(): Promise<FactorySettings> {
    return readSettings(this.database.reader);
  }

  edit(sender: Sender, changes: SettingsInput): Promise<FactorySettings> {
    return this.receipts.once(sender, ['editSettings', changes], async (write) => {
      const settings = editSettings(await readSettings(write.db), changes);
      await saveSettings(write, settings);
      return settings;
    });
  }
}
