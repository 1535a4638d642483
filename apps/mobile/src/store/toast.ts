import { create } from 'zustand';

interface ToastState {
  /** A new object for every call, so that a repeated message restarts the timer. */
  toast: { message: string } | null;
  /** The places that can show it. A sheet covers those before it, so the last one does. */
  outlets: string[];
}

export const useToast = create<ToastState>(() => ({ toast: null, outlets: [] }));

export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}

/** Returns a function that takes the outlet away again. */
export function addToastOutlet(id: string): () => void {
  useToast.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
  return () =>
    useToast.setState(({ outlets }) => ({ outlets: outlets.filter((one) => one !== id) }));
}
