import type { LiveBill } from '@receipt-splitting/client';
import {
  moneyOf,
  reminderText,
  settleCommand,
  type PersonRow,
} from '@receipt-splitting/client/table';
import { amountText, currencySign, parseAmount, type BillView } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ArrowUturnLeftIcon,
  BanknotesIcon,
  BellIcon,
  UsersIcon,
  XCircleIcon,
} from 'react-native-heroicons/outline';
import { PillButton, Sheet, TextField, Txt } from '@/components/common';
import { useCommand } from '@/hooks/bill/useCommand';
import { useHandOff } from '@/hooks/bill/useHandOff';
import { useWords } from '@/hooks/useWords';
import { errorText } from '@/i18n';
import { MenuRow } from '../MenuRow';
import { PayerSheet } from './PayerSheet';

interface PaymentSheetProps {
  bill: BillView;
  person: PersonRow;
  live: LiveBill;
  offline: boolean;
  onClose: () => void;
}

/** The host's record of one person's payment: another amount, none, or someone else who pays. */
export function PaymentSheet({
  bill,
  person,
  live,
  offline,
  onClose,
}: PaymentSheetProps): ReactElement {
  const { t } = useTranslation('bill');
  const words = useWords();
  const { share } = useHandOff();
  const { send, pending, error } = useCommand(live, onClose);
  const [typed, setTyped] = useState<string | null>(null);
  const [fault, setFault] = useState<string>();
  const [choosingPayer, setChoosingPayer] = useState(false);
  if (choosingPayer)
    return <PayerSheet bill={bill} person={person} live={live} onClose={onClose} />;

  const { id: participantId, name, paidCents, standing } = person;
  const { currency } = bill;
  const text = typed ?? (paidCents > 0 ? amountText(paidCents, currency, words.locale) : '');
  const reminder = reminderText(bill, person, words);
  const held = offline || pending !== null;

  function save(): void {
    const reading = parseAmount(text, currency, words.locale);
    if (!reading.ok) return setFault(errorText(reading));
    const { cents } = reading;
    void send({ type: 'setPaid', participantId, paid: cents > 0, paidCents: cents });
  }

  return (
    <Sheet visible icon={BanknotesIcon} title={t('payment.title', { name })} onClose={onClose}>
      <Txt tone="muted">
        {[t('payment.owes', { amount: person.amount }), person.note].filter(Boolean).join(' · ')}
      </Txt>
      <TextField
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        prefix={currencySign(currency, words.locale)}
        label={t('payment.amount')}
        hint={t('payment.amountHint')}
        error={fault ?? error}
        value={text}
        onChangeText={(next) => {
          setTyped(next);
          setFault(undefined);
        }}
        onSubmitEditing={save}
      />
      <PillButton label={t('save')} loading={pending !== null} disabled={offline} onPress={save} />
      <View>
        {standing === 'over' && (
          <MenuRow
            icon={ArrowUturnLeftIcon}
            label={t('payment.paidBack', { amount: moneyOf(bill, words)(-person.gapCents) })}
            disabled={held}
            onPress={() => void send(settleCommand(person))}
          />
        )}
        {reminder && (
          <MenuRow
            icon={BellIcon}
            label={t('payment.remind')}
            hint={t('payment.remindHint')}
            onPress={() => void share(reminder, t('payment.reminderCopied')).then(onClose)}
          />
        )}
        {!person.withdrawn && bill.participants.length > 1 && (
          <MenuRow
            icon={UsersIcon}
            label={t('payer.title', { name })}
            disabled={held}
            onPress={() => setChoosingPayer(true)}
          />
        )}
        {bill.participants.some(({ id, paid }) => paid && id === participantId) && (
          <MenuRow
            danger
            icon={XCircleIcon}
            label={t('payment.notPaid')}
            disabled={held}
            onPress={() => void send({ type: 'setPaid', participantId, paid: false })}
          />
        )}
      </View>
    </Sheet>
  );
}
