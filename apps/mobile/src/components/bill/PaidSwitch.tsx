import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { CheckIcon } from 'react-native-heroicons/outline';
import { Glyph, Txt } from '@/components/common';
import { useTable, useTableView } from '@/hooks/bill/useTable';
import { usePalette } from '@/hooks/usePalette';
import { billText as t } from '@/i18n';

/** A small pill inside a full-size touch target. */
export function PaidSwitch({ id, name }: { id: string; name: string }): ReactElement {
  const palette = usePalette();
  const { tap } = useTable();
  const { paid, slow, offline } = useTableView((view) => ({
    paid: view.people.get(id)?.paid ?? false,
    slow: view.slowPersonIds.has(id),
    offline: view.offline,
  }));
  const disabled = slow || offline;
  return (
    <>
      {slow && <ActivityIndicator aria-hidden color={palette.accent} />}
      <Pressable
        role="switch"
        aria-label={t('people.paidLabel', { name })}
        aria-checked={paid}
        disabled={disabled}
        onPress={() => tap({ type: 'setPaid', participantId: id, paid: !paid })}
        className={`min-h-11 justify-center active:opacity-60 ${disabled ? 'opacity-50' : ''}`}
      >
        <View
          className={`flex-row items-center gap-1 rounded-full border px-2.5 py-1 ${paid ? 'border-brand bg-brand' : 'border-field/60'}`}
        >
          {paid && <Glyph icon={CheckIcon} size={14} color={palette['on-brand']} />}
          <Txt variant="caption" weight="medium" tone={paid ? 'onBrand' : 'muted'}>
            {t(paid ? 'people.paid' : 'people.markPaid')}
          </Txt>
        </View>
      </Pressable>
    </>
  );
}
