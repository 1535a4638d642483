import type { BillCommand, LiveBill } from '@receipt-splitting/client';
import { allows, peopleOf, type Person } from '@receipt-splitting/client/table';
import type { BillView } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UsersIcon } from 'react-native-heroicons/outline';
import { Sheet, Txt } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { useWords } from '@/hooks/useWords';
import { PersonChoice } from '../people/PersonChoice';
import { Refusal } from '../Refusal';

interface PayerSheetProps {
  bill: BillView;
  person: Person;
  live: LiveBill;
  onClose: () => void;
}

export function PayerSheet({ bill, person, live, onClose }: PayerSheetProps): ReactElement {
  const { t } = useTranslation(['bill', 'refusal']);
  const words = useWords();
  const { send, error } = useCommand(live, onClose);
  const choose = ({ id }: Person): BillCommand => ({
    type: 'setPayer',
    participantId: person.id,
    payerId: id === person.id ? null : id,
  });
  const payerId = bill.participants.find(({ id }) => id === person.id)?.payerId ?? person.id;
  const others = [...peopleOf(bill, words).values()].filter(
    (other) => other.id !== person.id && allows(bill, choose(other)),
  );
  const title = t('payer.title', { name: person.name });
  return (
    <Sheet visible icon={UsersIcon} title={title} onClose={onClose}>
      <Txt tone="muted">{t(others.length > 0 ? 'payer.message' : 'refusal:payerChain')}</Txt>
      <Refusal message={error} />
      <View role="radiogroup" aria-label={title} className="gap-2">
        {[person, ...others].map((payer) => (
          <PersonChoice
            key={payer.id}
            person={payer}
            kind="radio"
            chosen={payer.id === payerId}
            onPress={() => void send(choose(payer))}
          />
        ))}
      </View>
    </Sheet>
  );
}
