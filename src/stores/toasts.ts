import { create } from 'zustand';

const MAX_TOAST_COUNT = 3;

export interface Toast {
  id: number;
  message: string;
  tone?: 'success' | 'error' | 'urgent';
  /** A toast with an action stays for 10 s and shows a countdown. */
  action?: { label: string; onPress: () => void };
}

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let nextToastId = 1;

export function showToast(toast: Omit<Toast, 'id'>): void {
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts, { ...toast, id: nextToastId++ }].slice(-MAX_TOAST_COUNT),
  }));
}

export function dismissToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}
