import type { AmountLine as Line, Breakdown } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, StatusChip, Txt } from '@/components/common';
import { AmountLine } from '../AmountLine';

function Lines({ lines }: { lines: Line[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <View className="border-b border-divider py-2">
      {lines.map(({ key, ...line }) => (
        <AmountLine key={key} {...line} />
      ))}
    </View>
  );
}

/** One person's total, and the lines that add up to it. */
export function PersonTotal({ breakdown }: { breakdown: Breakdown }): ReactElement {
  const { t } = useTranslation(['breakdown', 'table']);
  const { person, items, charges, total, settling, caveat, date } = breakdown;
  const { name } = person;
  return (
    <>
      <View className="items-center gap-1">
        <Avatar name={person.stem} colorIndex={person.colorIndex} size={56} />
        <Txt role="heading" variant="heading" className="max-w-full text-center">
          {person.isViewer ? t('table:you', { name }) : name}
        </Txt>
        <Txt selectable variant="amount" tone="accent" className="max-w-full text-center">
          {total}
        </Txt>
        {person.treated && <StatusChip tone="accent" label={t('table:person.treated')} />}
        <Txt variant="caption" tone="muted" className="text-center">
          {caveat ?? date}
        </Txt>
      </View>
      <Card padded={false} className="px-4 pb-1">
        {!person.hasClaim && (
          <Txt variant="small" tone="muted" className="pt-4">
            {t('table:person.noClaims')}
          </Txt>
        )}
        <Lines lines={items} />
        <Lines lines={charges} />
        <AmountLine strong label={t('total')} amount={total} />
        {settling.map(({ key, ...line }) => (
          <AmountLine key={key} {...line} />
        ))}
      </Card>
    </>
  );
}
