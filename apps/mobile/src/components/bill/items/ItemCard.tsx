import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { EllipsisVerticalIcon } from 'react-native-heroicons/outline';
import { guardTaps, IconButton, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { Mark } from '../Mark';
import { AlertCover } from './AlertCover';
import { ClaimerChips } from './ClaimerChips';
import { SharedSwitch } from './SharedSwitch';
import { UnitsBand } from './UnitsBand';

interface ItemCardProps {
  id: string;
  onOptions: (itemId: string) => void;
}

const HOLDS_A_COVER = { position: 'relative' } as const;

export function ItemCard({ id, onOptions }: ItemCardProps): ReactElement | null {
  const { tap, view, words } = useTable();
  const { row, alert, slow, unsaved, offline } = useTableView((now) => ({
    row: now.rows.get(id),
    alert: now.locked ? undefined : now.alerts.get(id),
    slow: now.slowItemIds.has(id),
    unsaved: now.unsavedItemIds.has(id),
    offline: now.offline,
  }));
  // The row is read at the press, so that a claim gives its controls no new handlers to render.
  function press(action: 'tap' | 'toggleShared'): void {
    const now = view.getState();
    if (now.offline || now.slowItemIds.has(id)) return;
    guardTaps();
    tap(now.rows.get(id)?.[action]);
  }
  const claim = (): void => press('tap');
  const share = (): void => press('toggleShared');
  const openOptions = (): void => onOptions(id);
  if (!row) return null;

  const { name, mine } = row;
  const held = slow || offline;
  return (
    <View
      style={alert && HOLDS_A_COVER}
      className={`mb-2 rounded-card border ${mine ? 'border-accent bg-tint' : 'border-divider bg-card'}`}
    >
      <View className="flex-row items-center">
        {/* All of this takes the tap. Screen readers get the checkbox inside, beside "+2". */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={claim}
          // In a browser, a pressed shade costs a paint of its own just before the claim's.
          className="min-w-0 flex-1 flex-row items-center gap-3 self-stretch rounded-card py-2 pl-3 native:active:bg-ink/5"
        >
          {row.mark && <Mark kind={slow ? 'slow' : row.mark} />}
          <View className="min-w-0 flex-1 gap-0.5">
            <Pressable
              role="checkbox"
              aria-label={name}
              aria-checked={mine}
              aria-busy={slow}
              accessibilityHint={row.description}
              disabled={held || !row.tap}
              onPress={claim}
              className="flex-row flex-wrap justify-end gap-x-2"
            >
              <Txt className="min-w-[40%] flex-1">{row.title}</Txt>
              <Txt weight="bold">{row.price}</Txt>
            </Pressable>
            {row.note && (
              <Txt variant="caption" tone="accent">
                {row.note}
              </Txt>
            )}
            <ClaimerChips row={row} unsaved={unsaved} onMore={openOptions} />
          </View>
        </Pressable>
        <View>
          <IconButton
            tone="muted"
            icon={EllipsisVerticalIcon}
            label={words.say('table.row.options', { name })}
            onPress={openOptions}
          />
          {row.toggleShared && (
            <SharedSwitch
              label={words.say('table.row.sharedSwitch', { name })}
              on={row.shared}
              disabled={held}
              onPress={share}
            />
          )}
        </View>
      </View>
      {row.units && <UnitsBand units={row.units} held={held} onClaim={claim} />}
      {alert && <AlertCover row={row} alert={alert} held={held} />}
    </View>
  );
}
