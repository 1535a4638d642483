import type { Breakdown } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DocumentDuplicateIcon } from 'react-native-heroicons/outline';
import { Avatar, Card, IconButton, StatusChip, Txt } from '@/components/common';
import { useHandOff } from '@/hooks/bill/useHandOff';
import { AmountLine } from './AmountLine';

/** One person's total, and the lines that add up to it. */
export function PersonTotal({ breakdown }: { breakdown: Breakdown }): ReactElement {
  const { t } = useTranslation('bill');
  const { copy } = useHandOff();
  const { person, items, charges, caveat } = breakdown;
  return (
    <>
      <View className="items-center gap-1">
        <Avatar name={person.name} colorIndex={person.colorIndex} size={56} />
        <Txt role="heading" variant="heading" className="max-w-full text-center">
          {person.isViewer ? t('you', { name: person.name }) : person.name}
        </Txt>
        <View className="max-w-full flex-row items-center pl-11">
          <Txt selectable variant="amount" tone="accent" className="shrink">
            {person.amount}
          </Txt>
          <IconButton
            icon={DocumentDuplicateIcon}
            label={t('breakdown.copyAmount')}
            onPress={() =>
              void copy(
                breakdown.copyAmount,
                person.balance
                  ? t('breakdown.balanceCopied', { balance: person.balance })
                  : t('breakdown.amountCopied'),
              )
            }
          />
        </View>
        {person.paid && (
          <StatusChip
            tone={person.balance ? 'warning' : 'accent'}
            label={person.balance ?? t('people.paid')}
          />
        )}
        {caveat && (
          <Txt variant="caption" tone="muted" className="text-center">
            {caveat}
          </Txt>
        )}
      </View>
      <Card padded={false} className="px-4">
        <View className="py-2">
          {items.length === 0 && (
            <Txt variant="small" tone="muted" className="py-2">
              {t('people.noClaims')}
            </Txt>
          )}
          {items.map(({ key, ...line }) => (
            <AmountLine key={key} {...line} />
          ))}
        </View>
        <View className="border-t border-divider py-2">
          {charges.map(({ key, ...line }) => (
            <AmountLine key={key} {...line} />
          ))}
        </View>
        <View className="border-t border-divider py-1">
          <AmountLine strong label={t('breakdown.total')} amount={person.amount} />
        </View>
      </Card>
    </>
  );
}
