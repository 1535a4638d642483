import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { XMarkIcon } from 'react-native-heroicons/outline';
import { IconButton, Txt } from '@/components/common';
import type { EditForm } from '@/forms/editForm';
import { oneMore } from '@/forms/edits';
import { say } from '@/i18n';

interface RowButtonsProps {
  form: EditForm;
  id: string;
  /** Counted from one. */
  row: number;
}

export function RowButtons({ form, id, row }: RowButtonsProps): ReactElement {
  return (
    <>
      <Pressable
        role="button"
        aria-label={say('editor.items.oneMoreOf', { row })}
        onPress={() => form.change(oneMore(id))}
        className="-mr-2 min-h-12 w-11 items-center justify-center active:opacity-60"
      >
        <Txt weight="bold" tone="accent">
          {say('editor.items.oneMore')}
        </Txt>
      </Pressable>
      <IconButton
        label={say('editor.items.remove', { row })}
        icon={XMarkIcon}
        tone="muted"
        onPress={() => form.removeRow(id)}
      />
    </>
  );
}
