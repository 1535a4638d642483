import type { ItemRow, RowAlert } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { XMarkIcon } from 'react-native-heroicons/outline';
import { IconButton, Txt, useTapGuard } from '@/components/common';
import { useTable } from '@/hooks/bill/useTable';
import { ChoicePill } from './ChoicePill';

interface AlertCoverProps {
  row: ItemRow;
  alert: RowAlert;
  held: boolean;
}

const OVER_THE_ROW = {
  position: 'absolute',
  zIndex: 1,
  top: -1,
  left: -1,
  right: -1,
  minHeight: '102%',
} as const;

/** A refused tap's question or news. It lies over its row, so that no other row moves. */
export function AlertCover({ row, alert, held }: AlertCoverProps): ReactElement {
  const { live, words } = useTable();
  useTapGuard();
  return (
    <View
      style={OVER_THE_ROW}
      className="flex-row items-center rounded-card border border-warning bg-warning-tint pl-4"
    >
      <View
        className={`min-w-0 flex-1 ${row.units ? 'items-start' : 'flex-row items-center gap-2'}`}
      >
        <View role="alert" className={row.units ? 'w-full' : 'min-w-0 flex-1'}>
          <Txt variant="small" weight="bold" numberOfLines={1}>
            {row.title}
          </Txt>
          <Txt variant="caption">{alert.text}</Txt>
        </View>
        {alert.action && <ChoicePill choice={alert.action} held={held} />}
      </View>
      <IconButton
        tone="muted"
        icon={XMarkIcon}
        label={words.say('table.alert.dismiss')}
        onPress={() => live.dismiss(row.id)}
      />
    </View>
  );
}
