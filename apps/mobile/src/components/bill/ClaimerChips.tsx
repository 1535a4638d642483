import type { ItemRow } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Txt } from '@/components/common';

interface ClaimerChipsProps {
  row: ItemRow;
  disabled: boolean;
  onPress: () => void;
}

/**
 * Always one line high, so that a new claim never moves the rows below. It widens the target of
 * the row's checkbox, which already tells screen readers who has the item.
 */
export function ClaimerChips({ row, disabled, onPress }: ClaimerChipsProps): ReactElement {
  const { chips, status, more, mine } = row;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={onPress}
      className="min-h-11 flex-1 flex-row items-center gap-1 pl-4 pr-1 native:active:bg-ink/5"
    >
      {chips.length === 0 && (
        <Txt variant="caption" tone="muted" numberOfLines={1} className="py-1">
          {status}
        </Txt>
      )}
      {chips.map(({ label }, place) => (
        <Txt
          key={place}
          variant="caption"
          weight="medium"
          numberOfLines={1}
          className={`shrink overflow-hidden rounded-xl px-2 py-1 ${mine ? 'bg-card' : 'bg-tint'}`}
        >
          {label}
        </Txt>
      ))}
      {more && (
        <Txt variant="caption" weight="bold" className="shrink-0">
          {more}
        </Txt>
      )}
    </Pressable>
  );
}
