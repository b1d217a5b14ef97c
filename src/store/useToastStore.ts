import { create } from 'zustand';

interface ToastState {
  /** An object, so that showing the same text again restarts the toast. */
  message: { text: string } | null;
}

export const useToastStore = create<ToastState>(() => ({ message: null }));

/** Reports a refused or failed action. */
export function showToast(text: string): void {
  useToastStore.setState({ message: { text } });
}

export function hideToast(): void {
  useToastStore.setState({ message: null });
}
