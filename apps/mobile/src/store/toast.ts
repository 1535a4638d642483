import { create } from 'zustand';

interface ToastState {
  /** A new object for every call, so that a repeated message restarts the timer. */
  toast: { message: string } | null;
}

export const useToast = create<ToastState>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}
