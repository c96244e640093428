import type { Language } from '@ovens/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Accent } from '@/constants/theme';
import { shell } from '@/platform/shell';
import { storage } from '@/platform/storage';
import { storedSession } from './stored-session';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  accent: Accent;
  /** Each person's choice, by their id. Without one, the app speaks the device's language. */
  languages: Record<string, 'system' | Language>;
  server: string;
  /** The users who turned notifications off on this device. */
  muted: string[];
}

type FirstPreferences = Omit<Preferences, 'languages'> & { language: 'system' | Language };

/** 1.0.0 had one language for the device. It goes to the person who is signed in. */
async function fromFirstRelease({ language, ...others }: FirstPreferences): Promise<Preferences> {
  const session = await storedSession.read();
  return { ...others, languages: session ? { [session.profile.id]: language } : {} };
}

/** What belongs to the device, whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      appearance: 'system',
      accent: 'flame',
      languages: {},
      server: shell.origin ?? '',
      muted: []
    }),
    {
      name: 'preferences',
      version: 2,
      migrate: (stored) => fromFirstRelease(stored as FirstPreferences),
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: async (key) => (await storage.getMany([key]))[0] ?? null,
        setItem: (key, value) => storage.setMany([[key, value]]),
        removeItem: (key) => storage.removeMany([key])
      }))
    }
  )
);
