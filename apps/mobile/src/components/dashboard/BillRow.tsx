import { formatAmount, type BillSummary } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CheckIcon, LockClosedIcon, PencilIcon, UsersIcon } from 'react-native-heroicons/outline';
import { IconBadge, Txt } from '@/components/common';
import { useLocale } from '@/hooks/useLocale';

const STAGES = {
  draft: { icon: PencilIcon, tone: 'warning' },
  open: { icon: UsersIcon, tone: 'accent' },
  locked: { icon: LockClosedIcon, tone: 'ink' },
  settled: { icon: CheckIcon, tone: 'muted' },
} as const;

function stageOf({ status, paidCount, payerCount }: BillSummary): keyof typeof STAGES {
  return status === 'locked' && payerCount > 0 && paidCount === payerCount ? 'settled' : status;
}

function shortDate(iso: string, locale: string): string {
  const date = new Date(iso);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(locale, { month: 'short', day: 'numeric', year });
}

interface BillRowProps {
  bill: BillSummary;
  onOpen: (bill: BillSummary) => void;
}

export function BillRow({ bill, onOpen }: BillRowProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const stage = stageOf(bill);
  const { paidCount, payerCount } = bill;
  const status = t(`dashboard.status.${stage}`);
  const tally =
    payerCount > 0 ? t('dashboard.paid', { paidCount, payerCount }) : t('dashboard.nobodyOwes');
  const progress = stage === 'draft' ? t('dashboard.resume') : tally;
  const date = shortDate(bill.createdAt, locale);
  const total = formatAmount(bill.totalCents, bill.currency, locale);
  return (
    <Pressable
      role="button"
      aria-label={[bill.title, date, status, progress, total].join(', ')}
      onPress={() => onOpen(bill)}
      className="flex-row items-center gap-4 border-b border-divider py-3.5 active:opacity-70"
    >
      <IconBadge icon={STAGES[stage].icon} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Txt weight="medium" numberOfLines={1} className="flex-1">
            {bill.title}
          </Txt>
          <Txt variant="caption" tone="muted">
            {date}
          </Txt>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap gap-x-2">
            <Txt variant="small" weight="medium" tone={STAGES[stage].tone}>
              {status}
            </Txt>
            <Txt variant="small" tone="muted">
              {progress}
            </Txt>
          </View>
          <Txt weight="bold">{total}</Txt>
        </View>
      </View>
    </Pressable>
  );
}
