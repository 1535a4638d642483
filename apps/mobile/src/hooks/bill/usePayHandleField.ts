import type { LiveBill } from '@receipt-splitting/client';
import { payHandleSchema } from '@receipt-splitting/core/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/store/toast';
import { useCommand } from './useCommand';

export interface PayHandleField {
  text: string;
  error: string | undefined;
  setText: (text: string) => void;
  /** Resolves to true when the bill holds what the field shows. */
  save: () => Promise<boolean>;
}

export function usePayHandleField(live: LiveBill, saved: string | null): PayHandleField {
  const { t } = useTranslation('bill');
  const [typed, setTyped] = useState<string | null>(null);
  const [fault, setFault] = useState<string>();
  const { send, error } = useCommand(live, () => showToast(t('share.handleSaved')));

  async function save(): Promise<boolean> {
    if (typed === null) return true;
    const parsed = payHandleSchema.safeParse(typed);
    setFault(parsed.error?.issues[0]?.message);
    if (!parsed.success) return false;
    return parsed.data === saved || send({ type: 'setDetails', payHandle: parsed.data });
  }

  return { text: typed ?? saved ?? '', error: fault ?? error, setText: setTyped, save };
}
