import type { SettingsInput } from './input';
import { withoutClash } from './merge';
import type { FactorySettings } from './model';

export const editSettings = (settings: FactorySettings, { was, ...changes }: SettingsInput): FactorySettings => ({
  ...settings,
  ...withoutClash(settings, changes, was)
});
