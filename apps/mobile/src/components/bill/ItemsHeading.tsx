import { ITEM_FILTERS, offersFilters, type Person } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ChevronDownIcon } from 'react-native-heroicons/outline';
import { Glyph, Segments, Txt } from '@/components/common';
import type { Claiming } from '@/hooks/bill/useClaiming';
import { usePalette } from '@/hooks/usePalette';

interface ItemsHeadingProps {
  claiming: Claiming;
  subject: Person | undefined;
  open: boolean;
  /** Set when there is someone else whom the viewer may claim for. */
  onPickSubject: (() => void) | undefined;
}

export function ItemsHeading({
  claiming,
  subject,
  open,
  onPickSubject,
}: ItemsHeadingProps): ReactElement {
  const { t } = useTranslation('bill');
  const palette = usePalette();
  return (
    <View className="pb-2">
      <View className="min-h-11 flex-row items-center justify-between gap-3 px-2">
        <Txt role="heading" variant="section">
          {t('live.items')}
        </Txt>
        {open && subject && !onPickSubject && (
          <Txt variant="small" tone="muted" numberOfLines={1} className="shrink">
            {t('live.tapHint')}
          </Txt>
        )}
        {open && subject && onPickSubject && (
          <Pressable
            role="button"
            onPress={onPickSubject}
            className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
          >
            <Txt
              variant="small"
              weight="medium"
              tone={subject.isViewer ? 'accent' : 'warning'}
              numberOfLines={1}
              className="shrink"
            >
              {subject.isViewer ? t('claimFor.self') : t('claimFor.other', { name: subject.name })}
            </Txt>
            <Glyph
              icon={ChevronDownIcon}
              size={16}
              color={subject.isViewer ? palette.accent : palette.warning}
            />
          </Pressable>
        )}
      </View>
      {offersFilters(claiming.rows.length) && (
        <Segments
          label={t('live.filter')}
          options={ITEM_FILTERS}
          value={claiming.filter}
          onChange={claiming.setFilter}
        />
      )}
    </View>
  );
}
