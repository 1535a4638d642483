import { peopleOf, personRow } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { ClaimForSheet } from '../items/ClaimForSheet';
import { ItemSheet } from '../items/ItemSheet';
import { PaymentSheet } from '../paying/PaymentSheet';
import { AddPersonSheet } from '../people/AddPersonSheet';
import { BillMenuSheet } from './BillMenuSheet';
import { LockSheet } from './LockSheet';

export type TableSheet =
  | { kind: 'menu' | 'addPerson' | 'claimFor' }
  | { kind: 'lock'; moved: boolean }
  | { kind: 'item' | 'payment'; id: string };

interface TableSheetsProps {
  sheet: TableSheet;
  onEdit: () => void;
  onDeleted: () => void;
  onClose: () => void;
}

/** The sheet that was opened. It follows the whole bill, and goes with whatever it was about. */
export function TableSheets({
  sheet,
  onEdit,
  onDeleted,
  onClose,
}: TableSheetsProps): ReactElement | undefined {
  const { live, words, claimFor } = useTable();
  const { bill, rows, subject, hosting, locked, offline } = useTableView((view) => view);
  const present = [...peopleOf(bill, words).values()].filter(({ withdrawn }) => !withdrawn);

  switch (sheet.kind) {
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
      return <AddPersonSheet onClose={onClose} />;
    case 'lock':
      return <LockSheet moved={sheet.moved} onClose={onClose} />;
    case 'menu':
      return <BillMenuSheet onEdit={onEdit} onDeleted={onDeleted} onClose={onClose} />;
    case 'payment': {
      const person = personRow(bill, sheet.id, words);
      return (
        person && (
          <PaymentSheet
            bill={bill}
            person={person}
            live={live}
            offline={offline}
            onClose={onClose}
          />
        )
      );
    }
    case 'item': {
      const row = rows.get(sheet.id);
      const choosable = hosting && !locked ? present : [];
      return (
        row && <ItemSheet row={row} choosable={choosable} offline={offline} onClose={onClose} />
      );
    }
  }
}
