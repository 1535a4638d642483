import { awaitsTip, noticeOf, progressOf, totalFor } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ChevronRightIcon } from 'react-native-heroicons/outline';
import { Glyph, PillButton, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { usePalette } from '@/hooks/usePalette';
import { JoinOffer } from './JoinOffer';
import { LockButton } from './LockButton';

function ClaimedBar(): ReactElement {
  const { words } = useTable();
  const { fraction, done, text } = useTableView(({ bill }) => progressOf(bill, words));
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

const AT_THE_FOOT = { variant: 'plain', className: '-mb-3 -mr-3 -mt-1' } as const;

interface TotalFooterProps {
  onOpen: (participantId: string) => void;
  onAskToLock: (moved: boolean) => void;
  onAddTip: () => void;
}

export function TotalFooter({ onOpen, onAskToLock, onAddTip }: TotalFooterProps): ReactElement {
  const { t } = useTranslation('bill');
  const palette = usePalette();
  const { words, claimFor } = useTable();
  const { subjectId, standIn, hosting, locked, offersTip, label, amount, news, caveat } =
    useTableView(({ bill, subject, hosting, locked, offline }) => {
      const total = totalFor(bill, subject?.id ?? null, words);
      return {
        label: total?.label ?? '',
        amount: total?.amount ?? '',
        caveat: total?.caveat,
        news: [noticeOf(bill, words), ...(total?.switches ?? [])].filter(Boolean).join(' '),
        subjectId: subject?.id,
        standIn: subject?.isViewer ? undefined : subject?.name,
        hosting,
        locked,
        offersTip: hosting && !offline && awaitsTip(bill),
      };
    });
  if (!subjectId) return <JoinOffer />;

  return (
    <View className="gap-1.5">
      {news ? (
        <Txt aria-live="polite" variant="caption" weight="medium" tone="accent">
          {news}
        </Txt>
      ) : null}
      {!locked && <ClaimedBar />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Pressable
          role="button"
          aria-label={t('live.openBreakdown', { label, amount })}
          onPress={() => onOpen(subjectId)}
          className="max-w-full active:opacity-60"
        >
          <View className="flex-row items-center gap-0.5">
            <Txt
              variant="caption"
              weight="medium"
              tone={standIn ? 'warning' : 'muted'}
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
        {hosting && <LockButton onAsk={onAskToLock} />}
      </View>
      {!locked && (
        <View className="min-h-4 flex-row items-center gap-2">
          <Txt
            variant="caption"
            weight={standIn ? 'bold' : 'regular'}
            tone={standIn ? 'warning' : 'muted'}
            className="min-w-0 flex-1"
          >
            {standIn ? t('claimFor.warning', { name: standIn }) : caveat}
          </Txt>
          {standIn && (
            <PillButton
              {...AT_THE_FOOT}
              label={t('claimFor.done')}
              onPress={() => claimFor(null)}
            />
          )}
          {offersTip && !standIn && (
            <PillButton {...AT_THE_FOOT} label={t('live.addTip')} onPress={onAddTip} />
          )}
        </View>
      )}
    </View>
  );
}
