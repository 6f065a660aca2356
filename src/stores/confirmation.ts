import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  answer: (isConfirmed: boolean) => void;
}

export const useConfirmation = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

/** Opens the confirmation sheet and resolves with the user's answer. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean) => {
      useConfirmation.setState({ request: null });
      resolve(isConfirmed);
    };
    useConfirmation.setState({ request: { ...options, answer } });
  });
}
