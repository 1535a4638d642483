import { formatAmount, isolateName } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Txt } from '@/components/common';
import { adjustmentKey, type AdjustmentValues } from '@/forms/contents';
import type { EditForm } from '@/forms/editForm';
import { phraseText } from '@/forms/phraseText';
import type { Reading } from '@/forms/readContents';
import { useLocale } from '@/hooks/useLocale';
import { useWords } from '@/hooks/useWords';

/** More than these are counted, not named. */
const MOST_NAMED = 3;

interface AdjustmentCardProps {
  typed: AdjustmentValues;
  reading: Reading;
  onOpen: (id: string) => void;
}

function AdjustmentCard({ typed, reading, onOpen }: AdjustmentCardProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const locale = useLocale();
  const words = useWords();
  const { contents, problems, notation } = reading;
  const problem = problems.get(adjustmentKey(typed.id));
  const read = contents.adjustments.find(({ id }) => id === typed.id);
  if (!problem && !read) return null;

  const names = contents.items
    .filter(({ id }) => typed.itemIds.includes(id))
    .map(({ name }) => isolateName(name));
  const where =
    names.length > MOST_NAMED
      ? t('adjustment.onCount', { count: names.length })
      : t('adjustment.on', { names: words.list(names) });
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(typed.id)}
      className={`min-h-14 flex-row items-center gap-3 rounded-card border bg-card px-4 py-2 active:opacity-70 ${problem ? 'border-danger' : 'border-divider'}`}
    >
      <View className="flex-1">
        <Txt weight="medium">{typed.label.trim() || t(`fields.${typed.kind}`)}</Txt>
        <Txt variant="caption" tone={problem ? 'danger' : 'muted'}>
          {problem ? phraseText(problem) : where}
        </Txt>
      </View>
      {read && (
        <Txt weight="bold">
          {(read.kind === 'discount' ? '−' : '+') +
            formatAmount(read.cents, notation.currency, locale)}
        </Txt>
      )}
    </Pressable>
  );
}

interface AdjustmentListProps {
  form: EditForm;
  onOpen: (id: string) => void;
}

/** The discounts and charges on some items only. Most bills have none, and then show nothing. */
export function AdjustmentList({ form, onOpen }: AdjustmentListProps): ReactElement | null {
  const view = useStore(form.view, (now) => (now.adjustments.length > 0 ? now : null));
  if (!view) return null;
  return (
    <View className="gap-2">
      {view.adjustments.map((typed) => (
        <AdjustmentCard key={typed.id} typed={typed} reading={view.reading} onOpen={onOpen} />
      ))}
    </View>
  );
}
