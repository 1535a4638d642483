import { filtersFor } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ChevronDownIcon } from 'react-native-heroicons/outline';
import { Glyph, Segments, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { standInName } from '@/hooks/bill/tableStore';
import { usePalette } from '@/hooks/usePalette';

export function ItemsHeading({ onPickSubject }: { onPickSubject: () => void }): ReactElement {
  const { t } = useTranslation('bill');
  const palette = usePalette();
  const { setFilter, words } = useTable();
  const { claiming, canPick, standInFor, filter, itemCount, empty } = useTableView((view) => ({
    claiming: view.bill.status === 'open' && view.subject !== undefined,
    canPick: view.hosting && view.bill.participants.some((one) => !one.isHost && !one.withdrawn),
    standInFor: standInName(view),
    filter: view.filter,
    itemCount: view.rows.size,
    empty: view.shownIds.length === 0,
  }));
  const filters = filtersFor(itemCount, words);
  const tone = standInFor ? 'warning' : 'accent';
  return (
    <View className="pb-2">
      <View className="min-h-11 flex-row items-center justify-between gap-3 px-2">
        <Txt role="heading" variant="section">
          {t('live.items')}
        </Txt>
        {claiming && !canPick && (
          <Txt variant="small" tone="muted" numberOfLines={1} className="shrink">
            {words.say('table.tapHint')}
          </Txt>
        )}
        {claiming && canPick && (
          <Pressable
            role="button"
            onPress={onPickSubject}
            className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
          >
            <Txt variant="small" weight="medium" tone={tone} numberOfLines={1} className="shrink">
              {standInFor ? t('claimFor.other', { name: standInFor }) : t('claimFor.self')}
            </Txt>
            <Glyph icon={ChevronDownIcon} size={16} color={palette[tone]} />
          </Pressable>
        )}
      </View>
      {filters.length > 0 && (
        <Segments
          label={words.say('table.filter.label')}
          options={filters}
          value={filter}
          onChange={setFilter}
        />
      )}
      {empty && (
        <Txt variant="small" tone="muted" className="p-6 text-center">
          {filters.find(({ value }) => value === filter)?.empty}
        </Txt>
      )}
    </View>
  );
}
