import { amountText } from '@receipt-splitting/core';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { useColumns } from '@/hooks/editor/useColumns';
import type { Editor } from '@/hooks/editor/useEditor';
import { useScreenful } from '@/hooks/useScreenful';
import { ItemFields } from './ItemFields';
import { ItemHeadings } from './ItemHeadings';

interface ItemTableProps {
  editor: Editor;
  onAdjust: (adjustmentId: string) => void;
  above: ReactNode;
  below: ReactElement;
}

const SHORTEST_ROW = 56;

/** The editor's scrolling body. Only the rows near the screen are mounted. */
export function ItemTable({ editor, onAdjust, above, below }: ItemTableProps): ReactElement {
  const { form, focus } = editor;
  const columns = useColumns(form);
  const rowIds = useStore(form.view, (view) => view.rowIds);
  const zero = useStore(form.view, ({ reading: { notation } }) =>
    amountText(0, notation.currency, notation.locale),
  );
  const screenful = useScreenful(SHORTEST_ROW);
  const painted = useDeferredValue(true, false);
  // Under a long list, what follows the rows is out of sight and can wait for their first paint.
  const belowMounted = painted || rowIds.length < screenful;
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
        data={rowIds}
        keyExtractor={(id) => id}
        initialNumToRender={screenful}
        maxToRenderPerBatch={5}
        windowSize={5}
        // Clipping detaches inputs on Android, which closes the keyboard.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => focus.scrolled(event.nativeEvent.contentOffset.y)}
        contentContainerClassName="web:plain-flow"
        onContentSizeChange={focus.grown}
        onTouchStart={focus.letGo}
        onScrollToIndexFailed={focus.missed}
        ListHeaderComponent={
          <>
            {above}
            <ItemHeadings columns={columns} />
          </>
        }
        ListFooterComponent={belowMounted ? below : null}
        renderItem={({ item: id, index }) => (
          <ItemFields
            editor={editor}
            columns={columns}
            id={id}
            index={index}
            last={index === rowIds.length - 1}
            buttons={painted}
            zero={zero}
            onAdjust={onAdjust}
          />
        )}
      />
    </View>
  );
}
