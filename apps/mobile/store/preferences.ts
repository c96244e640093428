import type { Language } from '@ovens/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Accent } from '@/constants/theme';
import { shell } from '@/platform/shell';
import { storage } from '@/platform/storage';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  accent: Accent;
  language: 'system' | Language;
  server: string;
  /** The users who turned notifications off on this device. */
  muted: string[];
}

/** What belongs to the device, whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      appearance: 'system',
      accent: 'flame',
      language: 'system',
      server: shell.origin ?? '',
      muted: []
    }),
    {
      name: 'preferences',
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: async (key) => (await storage.getMany([key]))[0] ?? null,
        setItem: (key, value) => storage.setMany([[key, value]]),
        removeItem: (key) => storage.removeMany([key])
      }))
    }
  )
);
