import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface LayerProps {
  label: string;
  /** Another layer lies over this one. */
  covered?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Lies over the whole app, holds the focus, and closes on Escape or Android's back. */
export function Layer({ label, covered, onClose, children }: LayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
