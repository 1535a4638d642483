import { sharedCommand, tapCommand, type ItemRow } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { EllipsisHorizontalIcon } from 'react-native-heroicons/outline';
import { IconButton, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { usePalette } from '@/hooks/usePalette';
import { billText as t } from '@/i18n';
import { ClaimerChips } from './ClaimerChips';
import { SharedSwitch } from './SharedSwitch';
import { Tick } from './Tick';
import { UnitsQuestion } from './UnitsQuestion';

interface ItemCardProps {
  id: string;
  onOptions: (itemId: string) => void;
}

function unitsText({ chips, status, quantity }: ItemRow): string {
  if (chips.length === 0) return t('item.noneTaken', { quantity });
  return status ?? t('item.allTaken', { quantity });
}

export function ItemCard({ id, onOptions }: ItemCardProps): ReactElement | null {
  const palette = usePalette();
  const { tap, view } = useTable();
  const { row, hosting, asking, slow, offline } = useTableView((now) => ({
    row: now.rows.get(id),
    hosting: now.hosting,
    asking: now.askingIds.has(id),
    slow: now.slowItemIds.has(id),
    offline: now.offline,
  }));
  // The row is read at the press, so that a claim gives its controls no new handlers to render.
  const pressed = (commandOf: typeof tapCommand) => {
    const current = view.getState().rows.get(id);
    if (current) tap(commandOf(current));
  };
  const claim = (): void => pressed(tapCommand);
  const share = (): void => pressed(sharedCommand);
  const openOptions = (): void => onOptions(id);
  if (!row) return null;

  const { name, title, price, quantity, mine, editable, shared } = row;
  const disabled = !editable || slow || offline;
  const askingUnits = asking && editable && quantity > 1;
  const hasOptions = editable && (hosting || (row.count !== null && !askingUnits));
  // A taken row can still be tapped, to ask to share it, but does not invite the tap.
  const showsTick = !slow && (mine || (editable && !row.taken));
  const units = quantity > 1 && (editable || row.overcounted) && unitsText(row);

  return (
    <View
      className={`mb-2 rounded-card border ${mine ? 'border-accent bg-tint' : 'border-divider bg-card'}`}
    >
      <Pressable
        role="checkbox"
        aria-label={name}
        aria-checked={mine}
        aria-busy={slow}
        accessibilityHint={row.description}
        disabled={disabled}
        onPress={claim}
        // In a browser, a pressed shade costs a paint of its own just before the claim's.
        className="min-h-11 flex-row items-center gap-2 rounded-t-card pl-4 pr-2 pt-2 native:active:bg-ink/5"
      >
        <View className="flex-1">
          <Txt weight="medium">{title}</Txt>
          {units && (
            <Txt variant="caption" tone={row.overcounted ? 'warning' : 'muted'} numberOfLines={1}>
              {units}
            </Txt>
          )}
        </View>
        <Txt weight="bold">{price}</Txt>
        {showsTick ? (
          <Tick on={mine} />
        ) : (
          <View className="h-7 w-7 justify-center">
            {slow && <ActivityIndicator aria-hidden color={palette.accent} />}
          </View>
        )}
      </Pressable>
      <View className="flex-row items-center">
        <ClaimerChips row={row} disabled={disabled} onPress={claim} />
        {editable && <SharedSwitch name={name} on={shared} disabled={disabled} onPress={share} />}
        {hasOptions && (
          <IconButton
            tone="muted"
            icon={EllipsisHorizontalIcon}
            label={t('item.options', { name })}
            disabled={disabled}
            onPress={openOptions}
          />
        )}
      </View>
      {askingUnits && <UnitsQuestion row={row} disabled={disabled} />}
    </View>
  );
}
