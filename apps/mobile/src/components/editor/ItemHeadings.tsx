import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Txt } from '@/components/common';
import type { Columns } from '@/hooks/editor/useColumns';

/** The visible labels of the item rows. Each input carries its own for screen readers. */
export function ItemHeadings({ columns }: { columns: Columns }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <View aria-hidden className="flex-row gap-1 pl-4 pr-[88px] pt-5">
      {columns.stacked ? (
        <Txt variant="section" className="flex-1">
          {[t('items.name'), t('items.quantity'), t('items.price')].join(' · ')}
        </Txt>
      ) : (
        <>
          <Txt variant="section" className="flex-1">
            {t('items.name')}
          </Txt>
          <Txt variant="section" className="w-11 text-center">
            {t('items.quantity')}
          </Txt>
          <Txt variant="section" className="text-right" style={{ width: columns.priceWidth() }}>
            {t('items.price')}
          </Txt>
        </>
      )}
    </View>
  );
}
