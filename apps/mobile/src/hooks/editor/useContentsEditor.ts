import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@receipt-splitting/client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { billKeys } from '@/api/bills';
import { api, createId } from '@/api/client';
import {
  contentsFormSchema,
  sameValues,
  valuesOf,
  withSpareRow,
  type ContentsValues,
  type Notation,
  type TypedContents,
} from '@/forms/contents';
import { useLocale } from '@/hooks/useLocale';
import { writeUnsavedEdit } from '@/store/unsavedEdits';
import type { EditableBill } from './useEditableBill';

const KEEP_AFTER_MS = 250;

export type ContentsForm = UseFormReturn<ContentsValues, unknown, TypedContents>;

export interface ContentsEditing {
  form: ContentsForm;
  notation: Notation;
  setCurrency: (currency: string) => void;
  /** `overwrite` replaces whatever another device has saved meanwhile. */
  save: (contents: TypedContents, options: { overwrite: boolean; onSaved: () => void }) => void;
  saving: boolean;
  /** Why the last save failed, unless it was only out of date. */
  failure: string | null;
  stale: boolean;
  dismissFailure: () => void;
  /** Forgets what was typed. */
  discard: () => Promise<void>;
}

/** The form of one bill's contents: keeps typing on the device until the server has it. */
export function useContentsEditor({ bill, unsaved, unsavedKey }: EditableBill): ContentsEditing {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const queryClient = useQueryClient();
  const [currency, setCurrency] = useState(unsaved?.currency ?? bill.currency);
  const notation = useMemo(() => ({ currency, locale }), [currency, locale]);
  const stored = useMemo(() => valuesOf(bill, locale), [bill, locale]);
  const [defaultValues] = useState(() => withSpareRow(unsaved?.values ?? stored, createId()));
  const form = useForm<ContentsValues, unknown, TypedContents>({
    defaultValues,
    resolver: zodResolver(contentsFormSchema(notation, t)),
    mode: 'onTouched',
    shouldFocusError: false,
  });

  const contentsVersion = useRef(unsaved?.contentsVersion ?? bill.contentsVersion);
  const finished = useRef(false);

  const keep = useCallback(() => {
    if (finished.current) return;
    const values = form.getValues();
    const edit = { values, currency, contentsVersion: contentsVersion.current };
    const unchanged = currency === bill.currency && sameValues(values, stored);
    void writeUnsavedEdit(unsavedKey, unchanged ? null : edit);
  }, [bill, currency, form, stored, unsavedKey]);

  useEffect(() => {
    let timer = setTimeout(keep, KEEP_AFTER_MS);
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timer);
        timer = setTimeout(keep, KEEP_AFTER_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      keep();
    };
  }, [form, keep]);

  const discard = () => {
    finished.current = true;
    return writeUnsavedEdit(unsavedKey, null);
  };

  const mutation = useMutation({
    mutationFn: async (request: { contents: TypedContents; overwrite: boolean }) => {
      const { shareCode, receiptTotalCents } = bill;
      const latest = await api.getBill(shareCode);
      if (latest.currency !== currency) await api.send(shareCode, { type: 'setDetails', currency });
      if (request.overwrite) contentsVersion.current = latest.contentsVersion;

      const { events } = await api.send(shareCode, {
        type: 'setContents',
        contents: {
          ...request.contents,
          receiptTotalCents,
          contentsVersion: contentsVersion.current,
        },
      });
      // If opening fails, the next attempt must not mistake this save for another device's.
      contentsVersion.current = latest.contentsVersion + (events.length > 0 ? 1 : 0);
      if (latest.status === 'draft') {
        await api.send(shareCode, { type: 'setStatus', status: 'open' });
      }
      await discard();
    },
    onError: keep,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: billKeys.all }),
  });

  const { error } = mutation;
  const stale = error instanceof ApiError && error.code === 'stale_contents';
  const message = error instanceof ApiError ? error.message : t('save.failed');

  return {
    form,
    notation,
    setCurrency,
    save: (contents, { overwrite, onSaved }) =>
      mutation.mutate({ contents, overwrite }, { onSuccess: onSaved }),
    saving: mutation.isPending,
    failure: error && !stale ? message : null,
    stale,
    dismissFailure: mutation.reset,
    discard,
  };
}
