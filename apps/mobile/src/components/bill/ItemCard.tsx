import {
  countCommand,
  sharedCommand,
  tapCommand,
  type BillCommand,
  type ItemRow,
} from '@receipt-splitting/client';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { EllipsisHorizontalIcon } from 'react-native-heroicons/outline';
import { IconButton, Stepper, Txt } from '@/components/common';
import { usePalette } from '@/hooks/usePalette';
import { ClaimerChips } from './ClaimerChips';
import { Tick } from './Tick';
import { TogglePill } from './TogglePill';

interface ItemCardProps {
  row: ItemRow;
  hosting: boolean;
  /** Set when the host claims for someone else. */
  standInFor: string | undefined;
  slow: boolean;
  offline: boolean;
  onCommand: (command: BillCommand) => void;
  onOptions: (itemId: string) => void;
}

export const ItemCard = memo(function ItemCard({
  row,
  hosting,
  standInFor,
  slow,
  offline,
  onCommand,
  onOptions,
}: ItemCardProps) {
  const { t } = useTranslation('bill');
  const palette = usePalette();
  const disabled = !row.editable || slow || offline;
  const { name, count } = row;
  const claim = (): void => onCommand(tapCommand(row));

  return (
    <View
      className={`mb-2 rounded-card border ${row.mine ? 'border-accent bg-tint' : 'border-divider bg-card'}`}
    >
      <Pressable
        role="checkbox"
        aria-label={name}
        aria-checked={row.mine}
        aria-busy={slow}
        accessibilityHint={row.description}
        disabled={disabled}
        onPress={claim}
        className="min-h-11 flex-row items-center gap-2 pl-4 pr-2 pt-2 active:opacity-60"
      >
        <View className="flex-1">
          <Txt weight="medium">{row.title}</Txt>
          {row.quantity > 1 && row.editable && (
            <Txt variant="caption" tone="muted" numberOfLines={1}>
              {(row.chips.length > 0 && row.status) ||
                t(row.chips.length > 0 ? 'item.allTaken' : 'item.noneTaken', {
                  quantity: row.quantity,
                })}
            </Txt>
          )}
        </View>
        <Txt weight="bold">{row.price}</Txt>
        <View className="h-7 w-7 items-center justify-center">
          {slow ? (
            <ActivityIndicator aria-hidden color={palette.accent} />
          ) : (
            (row.editable || row.mine) && <Tick on={row.mine} />
          )}
        </View>
      </Pressable>
      <View className="flex-row items-center pl-4">
        {/* Widens the checkbox's target; screen readers already have it above. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={disabled}
          onPress={claim}
          className="flex-1 flex-row pr-2 active:opacity-60"
        >
          <ClaimerChips row={row} />
        </Pressable>
        {row.editable && (
          <TogglePill
            label={t('item.sharedLabel', { name })}
            text={t(row.shared ? 'item.shared' : 'item.share')}
            on={row.shared}
            disabled={disabled}
            onChange={() => onCommand(sharedCommand(row))}
          />
        )}
        {row.editable && (hosting || count?.kind === 'portions') ? (
          <IconButton
            tone="muted"
            icon={EllipsisHorizontalIcon}
            label={t('item.options', { name })}
            disabled={disabled}
            onPress={() => onOptions(row.id)}
          />
        ) : (
          <View className="w-3" />
        )}
      </View>
      {count?.kind === 'units' && (
        <View className="mx-4 flex-row items-center gap-2 border-t border-accent/20 py-1">
          <Txt variant="small" className="min-w-0 flex-1">
            {standInFor ? t('item.theirCount', { name: standInFor }) : count.label}
          </Txt>
          <Stepper
            label={t('item.countLabel', { name })}
            value={count.value}
            min={count.min}
            max={count.max}
            disabled={disabled}
            onChange={(value) => onCommand(countCommand(row, value))}
          />
        </View>
      )}
    </View>
  );
});
