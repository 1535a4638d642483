import {
  lockPrompt,
  progressOf,
  totalCaveat,
  type LiveBill,
  type LiveState,
  type Outcome,
  type PersonRow,
} from '@receipt-splitting/client';
import type { BillView } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ChevronRightIcon, LockClosedIcon, LockOpenIcon } from 'react-native-heroicons/outline';
import { Glyph, PillButton, Txt } from '@/components/common';
import { useLocale } from '@/hooks/useLocale';
import { usePalette } from '@/hooks/usePalette';
import { showToast } from '@/store/toast';

interface TotalFooterProps {
  bill: BillView;
  state: LiveState;
  live: LiveBill;
  subject: PersonRow | undefined;
  hosting: boolean;
  onOpen: (participantId: string) => void;
  onConfirmLock: () => void;
}

export function TotalFooter({
  bill,
  state,
  live,
  subject,
  hosting,
  onOpen,
  onConfirmLock,
}: TotalFooterProps): ReactElement {
  const { t } = useTranslation('bill');
  const locale = useLocale();
  const palette = usePalette();
  const [busy, setBusy] = useState(false);
  const progress = progressOf(bill, locale);
  const locked = bill.status === 'locked';

  async function wait(call: Promise<Outcome>): Promise<void> {
    setBusy(true);
    const outcome = await call;
    setBusy(false);
    if (!outcome.ok) showToast(outcome.error.message);
  }

  function toggleLock(): void {
    if (!locked && lockPrompt(bill, locale)) onConfirmLock();
    else void wait(live.run({ type: 'setStatus', status: locked ? 'open' : 'locked' }));
  }

  if (!subject) {
    return (
      <>
        <Txt variant="small" tone="muted" className="text-center">
          {t(state.removed ? 'live.removed' : 'live.outside')}
        </Txt>
        <PillButton
          label={t('live.join')}
          loading={busy}
          disabled={state.offline}
          onPress={() => void wait(live.join())}
        />
      </>
    );
  }

  const label = subject.isViewer
    ? t('live.yourTotal')
    : t('live.theirTotal', { name: subject.name });
  const note = subject.balance ?? totalCaveat(bill, subject.id);
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <View aria-hidden className="h-1.5 flex-1 overflow-hidden rounded-full bg-divider">
          <View
            className="h-full rounded-full bg-accent"
            style={{ width: `${progress.fraction * 100}%` }}
          />
        </View>
        <Txt variant="caption" weight="medium" tone={progress.done ? 'accent' : 'warning'}>
          {progress.text}
        </Txt>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Pressable
          role="button"
          aria-label={t('live.openBreakdown', { label, amount: subject.amount })}
          onPress={() => onOpen(subject.id)}
          className="max-w-full active:opacity-60"
        >
          <View className="flex-row items-center gap-0.5">
            <Txt
              variant="caption"
              weight="medium"
              tone={subject.isViewer ? 'muted' : 'warning'}
              numberOfLines={1}
              className="shrink"
            >
              {label}
            </Txt>
            <Glyph icon={ChevronRightIcon} size={12} color={palette.muted} />
          </View>
          <Txt aria-live="polite" variant="amount">
            {subject.amount}
          </Txt>
        </Pressable>
        {hosting && (
          <PillButton
            variant={locked ? 'outline' : 'primary'}
            icon={locked ? LockOpenIcon : LockClosedIcon}
            label={t(locked ? 'live.unlock' : 'live.lock')}
            loading={busy}
            disabled={state.offline}
            onPress={toggleLock}
            className="ml-auto"
          />
        )}
      </View>
      {note && (
        <Txt variant="caption" tone={subject.balance ? 'warning' : 'muted'}>
          {note}
        </Txt>
      )}
    </View>
  );
}
