import { create } from 'zustand';

export const useToast = create<{ message: string | null; shownAt: number }>(() => ({ message: null, shownAt: 0 }));

export const toast = (message: string) => useToast.setState({ message, shownAt: Date.now() });
