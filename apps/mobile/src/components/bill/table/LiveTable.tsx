import type { LiveBill } from '@receipt-splitting/client';
import { headCount, moneyOf } from '@receipt-splitting/client/table';
import { totalOf } from '@receipt-splitting/core';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EllipsisVerticalIcon, QrCodeIcon } from 'react-native-heroicons/outline';
import { Frame, IconButton } from '@/components/common';
import { ReceiptPhoto } from '@/components/scan/ReceiptPhoto';
import { createTable } from '@/hooks/bill/tableStore';
import { TableContext, useTable, useTableView } from '@/hooks/bill/useTable';
import { useWords } from '@/hooks/useWords';
import { TableList } from './TableList';
import { TableSheets, type TableSheet } from './TableSheets';
import { TotalFooter } from './TotalFooter';

interface TableFrameProps {
  onLeave: () => void;
  onShare: () => void;
  onEdit: (focus?: 'tip') => void;
  onOpenPerson: (participantId: string) => void;
}

/** While the bill is open, the photo is in Edit items. */
function LockedPhoto(): ReactElement | false {
  const bill = useTableView((view) => view.hosting && view.locked && view.bill);
  return bill && <ReceiptPhoto bill={bill} />;
}

function TableFrame({ onLeave, onShare, onEdit, onOpenPerson }: TableFrameProps): ReactElement {
  const { t } = useTranslation(['bill', 'table']);
  const { words } = useTable();
  const [sheet, setSheet] = useState<TableSheet | null>(null);
  const { title, hosting, locked, count, total } = useTableView(({ bill, hosting, locked }) => ({
    title: bill.title,
    hosting,
    locked,
    count: headCount(bill),
    total: moneyOf(bill, words)(totalOf(bill)),
  }));

  return (
    <Frame
      title={title}
      subtitle={`${locked ? t('live.locked') : t('table:headCount', { count })} · ${total}`}
      onBack={onLeave}
      actions={
        <>
          <LockedPhoto />
          <IconButton icon={QrCodeIcon} label={t('live.invite')} onPress={onShare} />
          {hosting && (
            <IconButton
              icon={EllipsisVerticalIcon}
              label={t('menu.title')}
              onPress={() => setSheet({ kind: 'menu' })}
            />
          )}
        </>
      }
      footer={
        <TotalFooter
          onOpen={onOpenPerson}
          onAskToLock={(moved) => setSheet({ kind: 'lock', moved })}
          onAddTip={() => onEdit('tip')}
        />
      }
    >
      <TableList onOpenPerson={onOpenPerson} onSheet={setSheet} />
      {sheet && (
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
  const words = useWords();
  const table = useMemo(() => createTable(live, words), [live, words]);
  useEffect(() => table.follow(), [table]);
  return (
    <TableContext value={table}>
      <TableFrame {...frame} />
    </TableContext>
  );
}
