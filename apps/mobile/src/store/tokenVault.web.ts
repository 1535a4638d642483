// A browser has no keychain, so tokens live in the origin's own storage.
type Slot = 'session' | 'retired';

export async function readVault(slot: Slot): Promise<string | null> {
  return localStorage.getItem(`receipt-splitting.${slot}`);
}

export async function writeVault(slot: Slot, text: string): Promise<void> {
  if (text) localStorage.setItem(`receipt-splitting.${slot}`, text);
  else localStorage.removeItem(`receipt-splitting.${slot}`);
}
