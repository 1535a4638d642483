import {
  awaitsTip,
  moneyOf,
  noticeOf,
  progressOf,
  switchesOf,
  totalFor,
} from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ChevronRightIcon } from 'react-native-heroicons/outline';
import { Glyph, PillButton, Txt } from '@/components/common';
import { standInName } from '@/hooks/bill/tableStore';
import { useLaterTableView, useTable, useTableView } from '@/hooks/bill/useTable';
import { usePalette } from '@/hooks/usePalette';
import { JoinOffer } from './JoinOffer';
import { LockButton } from './LockButton';

function News(): ReactElement | null {
  const { words } = useTable();
  const news = useLaterTableView(({ bill }) =>
    [noticeOf(bill, words), ...switchesOf(bill, words)].filter(Boolean).join(' '),
  );
  return news ? (
    <Txt aria-live="polite" variant="caption" weight="medium" tone="accent">
      {news}
    </Txt>
  ) : null;
}

function ClaimedBar(): ReactElement {
  const { words } = useTable();
  const { fraction, done, text } = useLaterTableView(({ bill }) => progressOf(bill, words));
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="h-1.5 min-w-8 flex-1 rounded-full bg-divider">
        <View className="h-full rounded-full bg-accent" style={{ width: `${fraction * 100}%` }} />
      </View>
      <Txt variant="caption" weight="medium" tone={done ? 'accent' : 'warning'} className="shrink">
        {text}
      </Txt>
    </View>
  );
}

function SubjectTotal({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('bill');
  const palette = usePalette();
  const { words } = useTable();
  const { name, amount, locked } = useTableView((view) => {
    const share = view.bill.shares.find(({ participantId }) => participantId === view.subject?.id);
    const money = moneyOf(view.bill, words);
    return { name: standInName(view), amount: money(share?.totalCents ?? 0), locked: view.locked };
  });
  const label = name ? words.say('table.total.theirs', { name }) : words.say('table.total.yours');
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
      <Txt
        aria-live="polite"
        variant={locked ? 'heading' : 'amount'}
        className={locked ? '' : 'max-[359px]:text-title'}
      >
        {amount}
      </Txt>
    </Pressable>
  );
}

const AT_THE_FOOT = { variant: 'plain', className: '-mb-3 -mr-3 -mt-1' } as const;

function TotalNote({ onAddTip }: { onAddTip: () => void }): ReactElement {
  const { t } = useTranslation('bill');
  const { words, claimFor } = useTable();
  const name = useTableView(standInName);
  const { caveat, offersTip } = useLaterTableView(({ bill, hosting, offline }) => ({
    caveat: totalFor(bill, bill.viewerId, words)?.caveat,
    offersTip: hosting && !offline && awaitsTip(bill),
  }));
  return (
    <View className="min-h-4 flex-row items-center gap-2">
      <Txt
        variant="caption"
        weight={name ? 'bold' : 'regular'}
        tone={name ? 'warning' : 'muted'}
        className="min-w-0 flex-1"
      >
        {name ? t('claimFor.warning', { name }) : caveat}
      </Txt>
      {name && (
        <PillButton {...AT_THE_FOOT} label={t('claimFor.done')} onPress={() => claimFor(null)} />
      )}
      {offersTip && !name && (
        <PillButton {...AT_THE_FOOT} label={t('live.addTip')} onPress={onAddTip} />
      )}
    </View>
  );
}

interface TotalFooterProps {
  onOpen: (participantId: string) => void;
  onAskToLock: (moved: boolean) => void;
  onAddTip: () => void;
}

/** In parts that each follow their own figure. Only the total is painted with the tapped row. */
export function TotalFooter({ onOpen, onAskToLock, onAddTip }: TotalFooterProps): ReactElement {
  const { subjectId, hosting, locked } = useTableView(({ subject, hosting, locked }) => ({
    subjectId: subject?.id,
    hosting,
    locked,
  }));
  if (!subjectId) return <JoinOffer />;
  return (
    <View className="gap-1.5">
      <News />
      {!locked && <ClaimedBar />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <SubjectTotal onPress={() => onOpen(subjectId)} />
        {hosting && <LockButton onAsk={onAskToLock} />}
      </View>
      {!locked && <TotalNote onAddTip={onAddTip} />}
    </View>
  );
}
