import type { LiveBill } from '@receipt-splitting/client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readPayHandle } from '@/forms/payHandle';
import { useKeptText } from '@/hooks/editor/useKeptText';
import { errorText } from '@/i18n';
import { showToast } from '@/store/toast';
import { useCommand } from './useCommand';

export interface PayHandleField {
  text: string;
  /** Guests do not see this text yet. */
  unsaved: boolean;
  error: string | undefined;
  setText: (text: string) => void;
  /** Saves this text, or else the typed one. Resolves to true when the bill holds it. */
  save: (text?: string) => Promise<boolean>;
}

/** What is typed stays on the device until the bill has it. */
export function usePayHandleField(
  live: LiveBill,
  shareCode: string,
  saved: string | null,
): PayHandleField {
  const { t } = useTranslation('bill');
  const { text: typed, type, forget } = useKeptText(`handle-${shareCode}`);
  const [tried, setTried] = useState<string | null>(null);
  const { send, error } = useCommand(live, () => showToast(t('share.handleSaved')));

  async function save(text: string | null = typed): Promise<boolean> {
    if (text === null) return true;
    type(text);
    setTried(text);
    const reading = readPayHandle(text);
    if (reading && !reading.ok) return false;
    const payHandle = reading?.text ?? null;
    const held = payHandle === saved || (await send({ type: 'setDetails', payHandle }));
    if (held) forget(text);
    return held;
  }

  const failed = typed !== null && typed === tried;
  const reading = failed ? readPayHandle(typed) : null;
  return {
    text: typed ?? saved ?? '',
    unsaved: typed !== null && typed !== (saved ?? ''),
    error: reading && !reading.ok ? errorText(reading) : failed ? error : undefined,
    setText: type,
    save,
  };
}
