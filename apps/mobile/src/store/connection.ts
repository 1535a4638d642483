import { create } from 'zustand';

interface ConnectionState {
  /** Our server cannot be reached, whatever the rest of the network does. */
  offline: boolean;
  setOffline: (offline: boolean) => void;
}

export const useConnection = create<ConnectionState>((set) => ({
  offline: false,
  setOffline: (offline) => set({ offline }),
}));
