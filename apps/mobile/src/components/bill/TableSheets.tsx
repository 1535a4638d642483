import { summaryText } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHandOff } from '@/hooks/bill/useHandOff';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { useLocale } from '@/hooks/useLocale';
import { AddPersonSheet } from './AddPersonSheet';
import { BillMenuSheet } from './BillMenuSheet';
import { ClaimForSheet } from './ClaimForSheet';
import { ContestedSheet } from './ContestedSheet';
import { ItemSheet } from './ItemSheet';
import { LockSheet } from './LockSheet';

export type TableSheet = 'menu' | 'lock' | 'addPerson' | 'claimFor' | { itemId: string };

interface TableSheetsProps {
  sheet: TableSheet | null;
  onEdit: () => void;
  onDeleted: () => void;
  onClose: () => void;
}

/** The sheet that was opened, or else a contested claim's. It follows the whole bill. */
export function TableSheets({
  sheet,
  onEdit,
  onDeleted,
  onClose,
}: TableSheetsProps): ReactElement | undefined {
  const { t } = useTranslation('bill');
  const locale = useLocale();
  const handOff = useHandOff();
  const { live, tap, claimFor, concede } = useTable();
  const { bill, rows, people, subject, hosting, offline, contested } = useTableView((view) => view);
  const present = [...people.values()].filter(({ withdrawn }) => !withdrawn);

  switch (sheet) {
    case null: {
      const row = contested ? rows.get(contested.itemId) : undefined;
      if (!contested || !row) return undefined;
      return (
        <ContestedSheet row={row} message={contested.message} onCommand={tap} onClose={concede} />
      );
    }
    case 'claimFor':
      return (
        <ClaimForSheet
          people={present}
          subjectId={subject?.id}
          onChoose={claimFor}
          onClose={onClose}
        />
      );
    case 'addPerson':
      return <AddPersonSheet live={live} onAdded={claimFor} onClose={onClose} />;
    case 'lock':
      return <LockSheet bill={bill} live={live} onClose={onClose} />;
    case 'menu':
      return (
        <BillMenuSheet
          bill={bill}
          live={live}
          offline={offline}
          onEdit={() => {
            onClose();
            onEdit();
          }}
          onShareSummary={() =>
            void handOff.share(summaryText(bill, locale), t('menu.summaryCopied')).then(onClose)
          }
          onDeleted={onDeleted}
          onClose={onClose}
        />
      );
    default: {
      const row = rows.get(sheet.itemId);
      return (
        row && (
          <ItemSheet row={row} people={present} hosting={hosting} live={live} onClose={onClose} />
        )
      );
    }
  }
}
