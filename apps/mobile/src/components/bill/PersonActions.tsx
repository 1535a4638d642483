import { peopleOf, type LiveBill, type PersonRow } from '@receipt-splitting/client';
import type { BillView } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GiftIcon, UserMinusIcon } from 'react-native-heroicons/outline';
import { MenuRow } from './MenuRow';
import { RemoveSheet } from './RemoveSheet';
import { TreatSheet } from './TreatSheet';

interface PersonActionsProps {
  bill: BillView;
  person: PersonRow;
  live: LiveBill;
  offline: boolean;
  onRemoved: () => void;
}

/** What the host can do about one person while the bill is open. */
export function PersonActions({
  bill,
  person,
  live,
  offline,
  onRemoved,
}: PersonActionsProps): ReactElement {
  const { t } = useTranslation('bill');
  const [sheet, setSheet] = useState<'treat' | 'remove' | null>(null);
  const close = (): void => setSheet(null);
  const others = [...peopleOf(bill).values()].filter(
    ({ id, withdrawn }) => id !== person.id && !withdrawn,
  );

  return (
    <View className="gap-2 px-2">
      {person.hasClaim && others.length > 0 && (
        <MenuRow
          icon={GiftIcon}
          label={t('treat.action', { name: person.name })}
          hint={t('treat.hint')}
          disabled={offline}
          onPress={() => setSheet('treat')}
        />
      )}
      {!person.isHost && (
        <MenuRow
          danger
          icon={UserMinusIcon}
          label={t('remove.action')}
          hint={t('remove.hint')}
          disabled={offline}
          onPress={() => setSheet('remove')}
        />
      )}
      {sheet === 'treat' && <TreatSheet bill={bill} person={person} live={live} onClose={close} />}
      {sheet === 'remove' && (
        <RemoveSheet
          person={person}
          others={others}
          live={live}
          onRemoved={onRemoved}
          onClose={close}
        />
      )}
    </View>
  );
}
