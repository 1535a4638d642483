import { amountText } from '@receipt-splitting/core';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Notation, RowValues } from '@/forms/contents';
import type { FieldFocus } from '@/forms/fieldFocus';
import { useColumns } from '@/hooks/editor/useColumns';
import type { ContentsControl } from '@/hooks/editor/useTextField';
import { useScreenful } from '@/hooks/useScreenful';
import { ItemFields } from './ItemFields';
import { ItemHeadings } from './ItemHeadings';

interface ItemTableProps {
  control: ContentsControl;
  focus: FieldFocus;
  notation: Notation;
  rows: RowValues[];
  onRemove: (index: number) => void;
  above: ReactNode;
  below: ReactElement;
}

const SHORTEST_ROW = 56;

/** The editor's scrolling body. Only the rows near the screen are mounted. */
export function ItemTable(props: ItemTableProps): ReactElement {
  const { control, focus, notation, rows, onRemove, above, below } = props;
  const columns = useColumns();
  const screenful = useScreenful(SHORTEST_ROW);
  // Under a long list, what follows the rows is out of sight and can wait for their first paint.
  const belowMounted = useDeferredValue(true, rows.length < screenful);
  const zero = amountText(0, notation.currency, notation.locale);
  return (
    // The keyboard shrinks this view, and the focused field is then brought back into it.
    <View
      ref={(view) => focus.attachViewport(view)}
      collapsable={false}
      className="flex-1"
      onLayout={() => focus.reveal()}
    >
      <FlatList
        ref={(list) => focus.attachList(list)}
        data={rows}
        keyExtractor={(row) => row.id}
        initialNumToRender={screenful}
        maxToRenderPerBatch={5}
        windowSize={5}
        // Clipping detaches inputs on Android, which closes the keyboard.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => focus.scrolled(event.nativeEvent.contentOffset.y)}
        contentContainerClassName="web:plain-flow"
        onScrollToIndexFailed={focus.missed}
        ListHeaderComponent={
          <>
            {above}
            <ItemHeadings columns={columns} />
          </>
        }
        ListFooterComponent={belowMounted ? below : null}
        renderItem={({ item, index }) => (
          <ItemFields
            control={control}
            focus={focus}
            columns={columns}
            id={item.id}
            index={index}
            nextId={rows[index + 1]?.id}
            zero={zero}
            onRemove={onRemove}
          />
        )}
      />
    </View>
  );
}
