import { create } from 'zustand';

/** A document that has been fetched, and that the browser will share only at a new tap. */
export const useReadyDocument = create<{ ready: { name: string; share(): Promise<void> } | null }>(() => ({
  ready: null
}));
