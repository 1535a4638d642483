import { formatAmount, type BillSummary } from '@receipt-splitting/core';
import type { Words } from '@receipt-splitting/words';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CheckIcon, LockClosedIcon, PencilIcon, UsersIcon } from 'react-native-heroicons/outline';
import { IconBadge, Txt } from '@/components/common';
import { useWords } from '@/hooks/useWords';

const STAGES = {
  draft: { icon: PencilIcon, tone: 'warning' },
  open: { icon: UsersIcon, tone: 'accent' },
  locked: { icon: LockClosedIcon, tone: 'ink' },
  settled: { icon: CheckIcon, tone: 'muted' },
} as const;

function shortDate(iso: string, words: Words): string {
  const date = new Date(iso);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return words.date(date, { month: 'short', day: 'numeric', year });
}

interface BillRowProps {
  bill: BillSummary;
  hosted: boolean;
  onOpen: (bill: BillSummary) => void;
}

export function BillRow({ bill, hosted, onOpen }: BillRowProps): ReactElement {
  const { t } = useTranslation(['common', 'table', 'host']);
  const words = useWords();
  const money = (cents: number): string => formatAmount(cents, bill.currency, words.locale);
  const { paidCount, payerCount, toCollectCents, shareCents, owedCents, dueCents } = bill;
  const stage = bill.settled ? 'settled' : bill.status;
  const stageName = t(`dashboard.status.${stage}`);
  const showsShare = !hosted && shareCents + owedCents > 0;

  function standing(): string {
    if (hosted && stage === 'locked' && toCollectCents > 0) {
      return t('host:toCollect', { amount: money(toCollectCents) });
    }
    if (hosted && stage === 'locked' && toCollectCents === 0) return t('dashboard.toPayBack');
    if (!showsShare || bill.settled) return stageName;
    if (dueCents === 0) return t(owedCents > 0 ? 'dashboard.youPaid' : 'dashboard.paidForYou');
    const amount = money(Math.abs(dueCents));
    if (dueCents < 0) return t('table:person.owedBack', { amount });
    return stage === 'open' ? stageName : t('dashboard.toPay', { amount });
  }

  const status = standing();
  const tally =
    payerCount > 0 ? t('table:paidTally', { paidCount, payerCount }) : t('dashboard.nobodyOwes');
  const progress = stage === 'draft' ? t('dashboard.resume') : tally;
  const day = shortDate(bill.createdAt, words);
  const date = status === stageName ? day : `${stageName} · ${day}`;
  const total = money(showsShare ? shareCents : bill.totalCents);
  const whole = showsShare && t('dashboard.ofTotal', { amount: money(bill.totalCents) });
  return (
    <Pressable
      role="button"
      aria-label={[bill.title, date, status, progress, total, whole].filter(Boolean).join(', ')}
      onPress={() => onOpen(bill)}
      className="flex-row items-center gap-4 border-b border-divider py-3.5 active:opacity-70"
    >
      <IconBadge icon={STAGES[stage].icon} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Txt weight="medium" numberOfLines={1} className="min-w-[50%] flex-1">
            {bill.title}
          </Txt>
          <Txt variant="caption" tone="muted">
            {date}
          </Txt>
        </View>
        <View className="flex-row gap-2">
          <View className="flex-1 flex-row flex-wrap gap-x-2">
            <Txt variant="small" weight="medium" tone={STAGES[stage].tone}>
              {status}
            </Txt>
            <Txt variant="small" tone="muted">
              {progress}
            </Txt>
          </View>
          <View className="items-end">
            <Txt weight="bold">{total}</Txt>
            {whole && (
              <Txt variant="caption" tone="muted">
                {whole}
              </Txt>
            )}
          </View>
        </View>
      </View>
    </Pressable>
  );
}
