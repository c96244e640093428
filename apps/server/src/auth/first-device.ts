import { settingsFromDevice, type DevicePlace } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { readSettings, saveSettings } from '../store/settings.repository';
import type { Account } from '../store/users.repository';

/**
 * A new factory takes its zone and paper from the first device on which an admin signs in, since the server's own zone
 * is often UTC. Once there are ovens, a change would move their deadlines, and is left to an admin.
 */
export async function learnFromDevice(write: Write, { role }: Account, device: DevicePlace | undefined): Promise<void> {
  if (!device || role !== 'admin') return;
  const settings = await readSettings(write.db);
  if (!settings.awaitsDevice) return;
  const anyUnit = await write.db.selectFrom('units').select('id').limit(1).executeTakeFirst();
  if (!anyUnit) await saveSettings(write, settingsFromDevice(settings, device));
}
