import type { ItemRow } from '@receipt-splitting/client';
import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Txt } from '@/components/common';
import { billText as t } from '@/i18n';

interface ClaimerChipsProps {
  row: ItemRow;
  disabled: boolean;
  onPress: () => void;
}

/**
 * One line high, so that a new claim never moves the rows below. It widens the target of the row's
 * checkbox, which already tells screen readers who has the item. Where the row takes no claims, a
 * tap unfolds the collapsed names instead.
 */
export function ClaimerChips({ row, disabled, onPress }: ClaimerChipsProps): ReactElement {
  const [asked, setAsked] = useState(false);
  const { name, status, mine } = row;
  const unfolds = !row.editable && row.more !== null;
  const { chips, more } = unfolds && asked ? { chips: row.allChips(), more: null } : row;
  const control: PressableProps = unfolds
    ? {
        role: 'button',
        'aria-expanded': asked,
        accessibilityHint: t('item.options', { name }),
        onPress: () => setAsked(!asked),
      }
    : { accessible: false, tabIndex: -1, disabled, onPress };
  return (
    <Pressable
      {...control}
      className={`min-h-11 flex-1 flex-row items-center gap-1 pl-4 pr-1 native:active:bg-ink/5 ${unfolds && asked ? 'flex-wrap py-2' : ''}`}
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
