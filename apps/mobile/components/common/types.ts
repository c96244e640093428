import type { ReactNode } from 'react';

/** On a phone the children are drawn at the app's root, so they see no context of the screen that opened them. */
export interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}
