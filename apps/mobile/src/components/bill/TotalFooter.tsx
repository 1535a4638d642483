import { lockPrompt, progressOf, totalCaveat, type Outcome } from '@receipt-splitting/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ChevronRightIcon, LockClosedIcon, LockOpenIcon } from 'react-native-heroicons/outline';
import { Glyph, PillButton, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { useLocale } from '@/hooks/useLocale';
import { usePalette } from '@/hooks/usePalette';
import { standInName } from '@/store/table';
import { showToast } from '@/store/toast';

/** Whether a button's call is under way, and a function that waits for one and shows a refusal. */
function useWaiting(): [boolean, (call: Promise<Outcome>) => void] {
  const [busy, setBusy] = useState(false);
  async function wait(call: Promise<Outcome>): Promise<void> {
    setBusy(true);
    const outcome = await call;
    setBusy(false);
    if (!outcome.ok) showToast(outcome.error.message);
  }
  return [busy, (call) => void wait(call)];
}

function JoinOffer(): ReactElement {
  const { t } = useTranslation('bill');
  const { live } = useTable();
  const { removed, offline } = useTableView(({ bill, offline }) => ({
    removed: !!bill.notice,
    offline,
  }));
  const [busy, wait] = useWaiting();
  return (
    <>
      <Txt variant="small" tone="muted" className="text-center">
        {t(removed ? 'live.removed' : 'live.outside')}
      </Txt>
      <PillButton
        label={t('live.join')}
        loading={busy}
        disabled={offline}
        onPress={() => wait(live.join())}
      />
    </>
  );
}

function ClaimedBar(): ReactElement {
  const locale = useLocale();
  const { fraction, done, text } = useTableView(({ bill }) => progressOf(bill, locale));
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="h-1.5 flex-1 rounded-full bg-divider">
        <View className="h-full rounded-full bg-accent" style={{ width: `${fraction * 100}%` }} />
      </View>
      <Txt variant="caption" weight="medium" tone={done ? 'accent' : 'warning'}>
        {text}
      </Txt>
    </View>
  );
}

function SubjectTotal({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('bill');
  const palette = usePalette();
  const { name, amount } = useTableView((view) => ({
    name: standInName(view),
    amount: view.subject?.amount ?? '',
  }));
  const label = name ? t('live.theirTotal', { name }) : t('live.yourTotal');
  return (
    <Pressable
      role="button"
      aria-label={t('live.openBreakdown', { label, amount })}
      onPress={onPress}
      className="max-w-full active:opacity-60"
    >
      <View className="flex-row items-center gap-0.5">
        <Txt
          variant="caption"
          weight="medium"
          tone={name ? 'warning' : 'muted'}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Txt>
        <Glyph icon={ChevronRightIcon} size={12} color={palette.muted} />
      </View>
      <Txt aria-live="polite" variant="amount">
        {amount}
      </Txt>
    </Pressable>
  );
}

function LockButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation('bill');
  const locale = useLocale();
  const { live, view } = useTable();
  const { locked, offline } = useTableView(({ bill, offline }) => ({
    locked: bill.status === 'locked',
    offline,
  }));
  const [busy, wait] = useWaiting();

  const unlock = (): Promise<Outcome> =>
    live.run({
      type: 'setStatus',
      status: 'open',
      splitUnclaimed: view.getState().bill.splitUnclaimed,
    });

  function toggle(): void {
    if (locked) wait(unlock());
    else if (lockPrompt(view.getState().bill, locale)) onConfirm();
    else wait(live.run({ type: 'setStatus', status: 'locked' }));
  }

  return (
    <PillButton
      variant={locked ? 'outline' : 'primary'}
      icon={locked ? LockOpenIcon : LockClosedIcon}
      label={t(locked ? 'live.unlock' : 'live.lock')}
      loading={busy}
      disabled={offline}
      onPress={toggle}
      className="ml-auto"
    />
  );
}

function TotalNote(): ReactElement | null {
  const { balance, caveat } = useTableView(({ bill, subject }) => ({
    balance: subject?.balance,
    caveat: totalCaveat(bill, subject?.id ?? null),
  }));
  if (!balance && !caveat) return null;
  return (
    <Txt variant="caption" tone={balance ? 'warning' : 'muted'}>
      {balance ?? caveat}
    </Txt>
  );
}

interface TotalFooterProps {
  onOpen: (participantId: string) => void;
  onConfirmLock: () => void;
}

/** In parts that each follow their own figure, since every tap changes some of them. */
export function TotalFooter({ onOpen, onConfirmLock }: TotalFooterProps): ReactElement {
  const { subjectId, hosting } = useTableView(({ subject, hosting }) => ({
    subjectId: subject?.id,
    hosting,
  }));
  if (!subjectId) return <JoinOffer />;
  return (
    <View className="gap-2">
      <ClaimedBar />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <SubjectTotal onPress={() => onOpen(subjectId)} />
        {hosting && <LockButton onConfirm={onConfirmLock} />}
      </View>
      <TotalNote />
    </View>
  );
}
