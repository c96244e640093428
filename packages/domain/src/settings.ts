import { settingsSchema, type DevicePlace, type SettingsInput } from './input';
import { withoutClash } from './merge';
import type { FactorySettings } from './model';

/** The countries whose offices use Letter, as Unicode's CLDR lists them. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

const settled = ({ awaitsDevice: _guess, ...settings }: FactorySettings): FactorySettings => settings;

/** Once an admin has chosen a zone or a paper, no device replaces them. */
export const editSettings = (settings: FactorySettings, { was, ...changes }: SettingsInput): FactorySettings => ({
  ...(changes.timeZone || changes.paper ? settled(settings) : settings),
  ...withoutClash(settings, changes, was)
});

/** A new factory's settings with the zone and paper of its first admin's device. */
export const settingsFromDevice = (settings: FactorySettings, { timeZone, region }: DevicePlace): FactorySettings => ({
  ...settled(settings),
  timeZone: timeZone && settingsSchema.isValidSync({ timeZone }) ? timeZone : settings.timeZone,
  paper: LETTER_REGIONS.includes(region?.toUpperCase() ?? '') ? 'letter' : 'a4'
});
