import { headCount, paidText, type LiveBill } from '@receipt-splitting/client';
import { totalOf } from '@receipt-splitting/core';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EllipsisVerticalIcon, QrCodeIcon } from 'react-native-heroicons/outline';
import { Frame, IconButton } from '@/components/common';
import { useMoney } from '@/hooks/bill/useMoney';
import { TableContext, useTableView } from '@/hooks/bill/useTable';
import { useLocale } from '@/hooks/useLocale';
import { createTable } from '@/store/table';
import { TableList } from './TableList';
import { TableSheets, type TableSheet } from './TableSheets';
import { TotalFooter } from './TotalFooter';

interface TableFrameProps {
  onLeave: () => void;
  onShare: () => void;
  onEdit: () => void;
  onOpenPerson: (participantId: string) => void;
}

function TableFrame({ onLeave, onShare, onEdit, onOpenPerson }: TableFrameProps): ReactElement {
  const { t } = useTranslation('bill');
  const [sheet, setSheet] = useState<TableSheet | null>(null);
  const { title, hosting, present, totalCents, currency, paid, contested } = useTableView(
    (view) => ({
      title: view.bill.title,
      hosting: view.hosting,
      present: view.bill.participants.filter(({ withdrawn }) => !withdrawn).length,
      totalCents: totalOf(view.bill),
      currency: view.bill.currency,
      paid: view.bill.status === 'locked' && paidText(view.bill),
      contested: view.contested !== null,
    }),
  );
  const money = useMoney(currency);
  const total = money(totalCents);

  return (
    <Frame
      title={title}
      subtitle={
        paid ? t('live.locked', { paid }) : t('live.open', { people: headCount(present), total })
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
      footer={<TotalFooter onOpen={onOpenPerson} onConfirmLock={() => setSheet('lock')} />}
    >
      <TableList onOpenPerson={onOpenPerson} onSheet={setSheet} />
      {(sheet || contested) && (
        <TableSheets
          sheet={sheet}
          onEdit={onEdit}
          onDeleted={onLeave}
          onClose={() => setSheet(null)}
        />
      )}
    </Frame>
  );
}

/** A loaded bill: its items, its people, and the sheets that act on them. */
export function LiveTable({ live, ...frame }: TableFrameProps & { live: LiveBill }): ReactElement {
  const locale = useLocale();
  const table = useMemo(() => createTable(live, locale), [live, locale]);
  useEffect(() => table.follow(), [table]);
  return (
    <TableContext value={table}>
      <TableFrame {...frame} />
    </TableContext>
  );
}
