import {
  headCount,
  ITEM_FILTERS,
  paidText,
  peopleRows,
  summaryText,
  type LiveBill,
  type LiveState,
} from '@receipt-splitting/client';
import { totalOf, type BillView } from '@receipt-splitting/core';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EllipsisVerticalIcon, QrCodeIcon } from 'react-native-heroicons/outline';
import { Frame, IconButton, Txt } from '@/components/common';
import { useClaiming } from '@/hooks/bill/useClaiming';
import { useHandOff } from '@/hooks/bill/useHandOff';
import { useMoney } from '@/hooks/bill/useMoney';
import { useLocale } from '@/hooks/useLocale';
import { AddPersonSheet } from './AddPersonSheet';
import { BillMenuSheet } from './BillMenuSheet';
import { ClaimForSheet } from './ClaimForSheet';
import { ContestedSheet } from './ContestedSheet';
import { ItemCard } from './ItemCard';
import { ItemSheet } from './ItemSheet';
import { ItemsHeading } from './ItemsHeading';
import { LockSheet } from './LockSheet';
import { PeopleSection } from './PeopleSection';
import { TotalFooter } from './TotalFooter';

interface LiveTableProps {
  bill: BillView;
  state: LiveState;
  live: LiveBill;
  onLeave: () => void;
  onShare: () => void;
  onEdit: () => void;
  onOpenPerson: (participantId: string) => void;
}

type OpenSheet = 'menu' | 'lock' | 'addPerson' | 'claimFor' | { itemId: string } | null;

/** A loaded bill: its items, its people, and the sheets that act on them. */
export function LiveTable({
  bill,
  state,
  live,
  onLeave,
  onShare,
  onEdit,
  onOpenPerson,
}: LiveTableProps): ReactElement {
  const { t } = useTranslation('bill');
  const locale = useLocale();
  const money = useMoney(bill.currency);
  const handOff = useHandOff();
  const claiming = useClaiming(bill, live);
  const people = useMemo(() => peopleRows(bill, locale), [bill, locale]);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const openItem = useCallback((itemId: string) => setSheet({ itemId }), []);
  const close = (): void => setSheet(null);

  const open = bill.status === 'open';
  const hosting = people.some((person) => person.isHost && person.isViewer);
  const present = people.filter((person) => !person.withdrawn);
  const subject = people.find(({ id }) => id === claiming.subjectId);
  const standInFor = subject?.isViewer ? undefined : subject?.name;
  const sheetRow =
    typeof sheet === 'object' && claiming.rows.find(({ id }) => id === sheet?.itemId);

  return (
    <Frame
      title={bill.title}
      subtitle={
        open
          ? t('live.open', { people: headCount(present.length), total: money(totalOf(bill)) })
          : t('live.locked', { paid: paidText(bill) })
      }
      onBack={onLeave}
      actions={
        <>
          <IconButton icon={QrCodeIcon} label={t('live.invite')} onPress={onShare} />
          {hosting && (
            <IconButton
              icon={EllipsisVerticalIcon}
              label={t('menu.title')}
              onPress={() => setSheet('menu')}
            />
          )}
        </>
      }
      footer={
        <TotalFooter
          bill={bill}
          state={state}
          live={live}
          subject={subject}
          hosting={hosting}
          onOpen={onOpenPerson}
          onConfirmLock={() => setSheet('lock')}
        />
      }
    >
      <FlatList
        data={claiming.shownRows}
        keyExtractor={(row) => row.id}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pb-4 pt-2"
        renderItem={({ item: row }) => (
          <ItemCard
            row={row}
            hosting={hosting}
            standInFor={standInFor}
            slow={state.slowItemIds.has(row.id)}
            offline={state.offline}
            onCommand={claiming.tap}
            onOptions={openItem}
          />
        )}
        ListHeaderComponent={
          <ItemsHeading
            claiming={claiming}
            subject={subject}
            open={open}
            onPickSubject={hosting && present.length > 1 ? () => setSheet('claimFor') : undefined}
          />
        }
        ListEmptyComponent={
          <Txt variant="small" tone="muted" className="p-6 text-center">
            {ITEM_FILTERS.find(({ value }) => value === claiming.filter)?.empty}
          </Txt>
        }
        ListFooterComponent={
          <PeopleSection
            bill={bill}
            state={state}
            people={people}
            hosting={hosting}
            onOpen={onOpenPerson}
            onCommand={claiming.tap}
            onAdd={() => setSheet('addPerson')}
          />
        }
      />
      {claiming.contested && (
        <ContestedSheet
          {...claiming.contested}
          onCommand={claiming.tap}
          onClose={claiming.concede}
        />
      )}
      {sheetRow && (
        <ItemSheet row={sheetRow} people={present} hosting={hosting} live={live} onClose={close} />
      )}
      {sheet === 'claimFor' && (
        <ClaimForSheet
          people={present}
          subjectId={claiming.subjectId}
          onChoose={claiming.claimFor}
          onClose={close}
        />
      )}
      {sheet === 'addPerson' && (
        <AddPersonSheet live={live} onAdded={claiming.claimFor} onClose={close} />
      )}
      {sheet === 'lock' && <LockSheet bill={bill} live={live} onClose={close} />}
      {sheet === 'menu' && (
        <BillMenuSheet
          bill={bill}
          live={live}
          offline={state.offline}
          onEdit={() => {
            close();
            onEdit();
          }}
          onShareSummary={() =>
            void handOff.share(summaryText(bill, locale), t('menu.summaryCopied')).then(close)
          }
          onDeleted={onLeave}
          onClose={close}
        />
      )}
    </Frame>
  );
}
