import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { XMarkIcon } from 'react-native-heroicons/outline';
import { IconButton, Txt } from '@/components/common';
import { cellKey, type FieldFocus } from '@/forms/fieldFocus';
import type { Columns } from '@/hooks/editor/useColumns';
import { useTextField, type ContentsControl } from '@/hooks/editor/useTextField';
import { editorText as t } from '@/i18n';
import { CellInput } from './CellInput';

interface ItemFieldsProps {
  control: ContentsControl;
  focus: FieldFocus;
  columns: Columns;
  id: string;
  index: number;
  /** The row below, or undefined on the last. */
  nextId: string | undefined;
  /** Zero as this currency writes it. */
  zero: string;
  onRemove: (index: number) => void;
}

export const ItemFields = memo(function ItemFields(props: ItemFieldsProps): ReactElement {
  const { control, focus, columns, id, index, nextId, zero, onRemove } = props;
  const name = useTextField(control, focus, `items.${index}.name`, cellKey(id, 'name'));
  const quantity = useTextField(control, focus, `items.${index}.quantity`, cellKey(id, 'quantity'));
  const price = useTextField(control, focus, `items.${index}.price`, cellKey(id, 'price'));

  const row = index + 1;
  const errorId = `item-errors-${id}`;
  const errors = [name.error, quantity.error, price.error].filter(Boolean);
  const spare = !nextId && !name.input.value && !price.input.value;

  return (
    <View className={`gap-1 pl-4 pr-1 ${columns.stacked ? 'pb-4' : 'pb-2'}`}>
      <View className="flex-row items-center">
        <View className={`flex-1 flex-row gap-1.5 ${columns.stacked ? 'flex-wrap' : ''}`}>
          <CellInput
            label={t('items.nameOf', { row })}
            field={name}
            errorId={errorId}
            className={columns.name}
            placeholder={nextId ? undefined : t('items.nameHint')}
            autoCorrect={false}
            onSubmitEditing={() => focus.moveTo(spare ? 'tax' : cellKey(id, 'quantity'))}
          />
          <CellInput
            label={t('items.quantityOf', { row })}
            field={quantity}
            errorId={errorId}
            className={`text-center ${columns.quantity}`}
            placeholder="1"
            inputMode="numeric"
            onSubmitEditing={() => focus.moveTo(cellKey(id, 'price'))}
          />
          <CellInput
            label={t('items.priceOf', { row })}
            field={price}
            errorId={errorId}
            className={`text-right ${columns.price}`}
            placeholder={zero}
            inputMode="decimal"
            onSubmitEditing={() =>
              nextId ? focus.moveTo(cellKey(nextId, 'name'), index + 1) : focus.moveTo('tax')
            }
          />
        </View>
        {spare ? (
          <View className="w-11" />
        ) : (
          <IconButton
            label={t('items.remove', { row })}
            icon={XMarkIcon}
            tone="muted"
            onPress={() => onRemove(index)}
          />
        )}
      </View>
      {errors.length > 0 && (
        <Txt id={errorId} role="alert" variant="caption" tone="danger" className="pr-3">
          {errors.join('\n')}
        </Txt>
      )}
    </View>
  );
});
