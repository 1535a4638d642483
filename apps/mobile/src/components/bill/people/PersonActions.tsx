import type { LiveBill } from '@receipt-splitting/client';
import { allows, payerAction, type PersonRow } from '@receipt-splitting/client/table';
import type { BillView } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ArrowLeftStartOnRectangleIcon,
  BanknotesIcon,
  GiftIcon,
  PencilIcon,
  UserMinusIcon,
  UsersIcon,
} from 'react-native-heroicons/outline';
import { viewerHosts } from '@/api/bills';
import { useWaiting } from '@/hooks/bill/useWaiting';
import { useWords } from '@/hooks/useWords';
import { ChangeSheet } from '../ChangeSheet';
import { MenuRow } from '../MenuRow';
import { PaymentSheet } from '../paying/PaymentSheet';
import { NameSheet } from './NameSheet';
import { RemoveSheet } from './RemoveSheet';

interface PersonActionsProps {
  bill: BillView;
  person: PersonRow;
  live: LiveBill;
  offline: boolean;
  onRemoved: () => void;
}

type Choice = 'payment' | 'treat' | 'untreat' | 'rename' | 'remove' | 'leave';

/** What the viewer can do about one person. Each row shows only while the rules allow it. */
export function PersonActions({
  bill,
  person,
  live,
  offline,
  onRemoved,
}: PersonActionsProps): ReactElement {
  const { t } = useTranslation(['bill', 'breakdown']);
  const words = useWords();
  const [sheet, setSheet] = useState<Choice | null>(null);
  const [busy, wait] = useWaiting();
  const close = (): void => setSheet(null);
  const { id: participantId, name } = person;
  const hosting = viewerHosts(bill);
  const displayName = bill.participants.find(({ id }) => id === participantId)?.displayName ?? '';
  const rename = { type: 'rename', participantId, displayName } as const;
  const leave = { type: 'removePerson', participantId } as const;
  const setTreated = (treated: boolean) =>
    ({ type: 'setTreated', participantId, treated }) as const;
  const treat = person.treated ? 'untreat' : 'treat';
  const payer = hosting ? null : payerAction(bill, participantId, words);
  const opening = (choice: Choice) => ({ disabled: offline, onPress: () => setSheet(choice) });
  const shared = { bill, live, onClose: close };

  return (
    <View>
      {hosting && (
        <MenuRow icon={BanknotesIcon} label={t('payment.action')} {...opening('payment')} />
      )}
      {payer && (
        <MenuRow
          icon={UsersIcon}
          label={payer.label}
          disabled={offline || busy}
          onPress={() => wait(live.run(payer.command))}
        />
      )}
      {bill.participants.length > 1 && allows(bill, setTreated(!person.treated)) && (
        <MenuRow
          icon={GiftIcon}
          label={t(`${treat}.action`, { name })}
          hint={t(`${treat}.hint`)}
          {...opening(treat)}
        />
      )}
      {allows(bill, rename) && (
        <MenuRow icon={PencilIcon} label={t('breakdown:rename')} {...opening('rename')} />
      )}
      {hosting && !person.isHost && bill.status === 'open' && (
        <MenuRow
          danger
          icon={UserMinusIcon}
          label={t('remove.action')}
          hint={t('remove.hint')}
          {...opening('remove')}
        />
      )}
      {!hosting && allows(bill, leave) && (
        <MenuRow
          danger
          icon={ArrowLeftStartOnRectangleIcon}
          label={t('breakdown:leave')}
          {...opening('leave')}
        />
      )}

      {sheet === 'payment' && <PaymentSheet {...shared} person={person} offline={offline} />}
      {sheet === 'remove' && <RemoveSheet {...shared} person={person} onRemoved={onRemoved} />}
      {(sheet === 'treat' || sheet === 'untreat') && (
        <ChangeSheet
          {...shared}
          icon={GiftIcon}
          command={setTreated(sheet === 'treat')}
          wording={t(sheet, { name, returnObjects: true })}
          onDone={close}
        />
      )}
      {sheet === 'leave' && (
        <ChangeSheet
          {...shared}
          danger
          icon={ArrowLeftStartOnRectangleIcon}
          command={leave}
          wording={t('leave', { returnObjects: true })}
          onDone={onRemoved}
        />
      )}
      {sheet === 'rename' && (
        <NameSheet
          live={live}
          icon={PencilIcon}
          wording={{ title: t('breakdown:rename'), confirm: t('save') }}
          initial={displayName}
          commandFor={(typed) => ({ ...rename, displayName: typed })}
          onDone={close}
          onClose={close}
        />
      )}
    </View>
  );
}
