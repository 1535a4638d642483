import { likelyEntryId, noticeOf, peopleOf } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { useWaiting } from '@/hooks/bill/useWaiting';
import { useSession } from '@/store/session';

/** For a member who is not on the bill: why, and the ways on to it. */
export function JoinOffer(): ReactElement {
  const { t } = useTranslation(['bill', 'table', 'refusal']);
  const { live, words } = useTable();
  const { bill, offline } = useTableView((view) => view);
  const ownName = useSession(({ user }) => user?.displayName ?? '');
  const [busy, wait] = useWaiting();
  const entry = peopleOf(bill, words).get(likelyEntryId(bill, ownName) ?? '');
  const question = entry && t('table:notice.areYou', { name: entry.name });
  const closed = bill.joiningClosed && t('refusal:joiningClosed');
  return (
    <>
      <Txt role="alert" variant="small" weight="medium" className="text-center">
        {noticeOf(bill, words) ?? (closed || question || t('live.outside'))}
      </Txt>
      {!closed && entry && (
        <PillButton
          label={t('live.joinAs', { name: entry.name })}
          disabled={offline || busy}
          onPress={() => wait(live.join({ participantId: entry.id }))}
        />
      )}
      {!closed && (
        <PillButton
          variant={entry ? 'plain' : 'primary'}
          label={t(entry ? 'live.joinAsNew' : 'live.join')}
          disabled={offline || busy}
          onPress={() => wait(live.join())}
        />
      )}
    </>
  );
}
