import { create } from 'zustand';
import type { ThemeName } from '@/constants/theme';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Confirmation {
  /** Stays after the answer, so that the dialog keeps its words while it fades. */
  question?: ConfirmOptions;
  answer?: (confirmed: boolean) => void;
  /** That of the screen in front. */
  theme?: ThemeName;
}

export const useConfirmation = create<Confirmation>(() => ({}));

/** Asks in the app's own dialog. A newer question cancels one that is still open. */
export function confirm(question: ConfirmOptions): Promise<boolean> {
  useConfirmation.getState().answer?.(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useConfirmation.setState({ answer: undefined });
      resolve(confirmed);
    };
    useConfirmation.setState({ question, answer });
  });
}
