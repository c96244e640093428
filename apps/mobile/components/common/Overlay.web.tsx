import { Modal } from 'react-native';
import type { OverlayProps } from './types';

/** In a browser, `Modal` is what traps the focus and answers Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
