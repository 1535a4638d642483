import { formatAmount } from '@receipt-splitting/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PillButton, Txt } from '@/components/common';
import type { EditForm } from '@/forms/editForm';
import { phraseText } from '@/forms/phraseText';
import type { Editor } from '@/hooks/editor/useEditor';
import type { Saving } from '@/hooks/editor/useSaving';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useLocale } from '@/hooks/useLocale';
import { errorText } from '@/i18n';
import { useConnection } from '@/store/connection';
import { AmountKeys } from './AmountKeys';
import { InlineNotice } from './InlineNotice';
import { ReceiptCheck } from './ReceiptCheck';

interface SaveBarProps {
  editor: Editor;
  saving: Saving;
}

/** The only part of the bar that typing renders. */
function Total({ form }: { form: EditForm }): ReactElement {
  const locale = useLocale();
  const total = useStore(form.view, ({ reading }) =>
    formatAmount(reading.totalCents, reading.notation.currency, locale),
  );
  return (
    <Txt testID="editor-total" variant="title">
      {total}
    </Txt>
  );
}

function Trouble({ editor: { form, sync }, saving }: SaveBarProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const { step } = saving;
  const blocked = useStore(form.view, (view) => view.blocked);
  const conflict = useStore(sync.state, (state) => state.conflict);
  const failure = useStore(sync.state, (state) => state.failure);
  const offline = useConnection((state) => state.offline);
  if (conflict) {
    return (
      <InlineNotice
        message={t('stale.notice')}
        actionLabel={t('stale.choose')}
        onAction={() => saving.goTo({ at: 'conflict' })}
      />
    );
  }

  const error = step.at === 'failed' ? step.error : failure;
  // The offline banner speaks for a lost connection, for as long as that lasts.
  const failed = error && !offline && t('save.failed', { why: errorText(error) });
  const alert = blocked ? t('save.check') : failed;
  if (!alert && step.at !== 'typedMore') return null;
  return (
    <Txt role="alert" variant="small" tone={alert ? 'danger' : 'warning'}>
      {alert || t('save.typedMore')}
    </Txt>
  );
}

/** One line high when all is well, to leave the rows room above an open keyboard. */
export function SaveBar({ editor, saving }: SaveBarProps): ReactElement {
  const { t } = useTranslation('editor');
  const { form, fromDraft } = editor;
  const offline = useConnection((state) => state.offline);
  const keyboardShown = useKeyboardShown();
  const undo = useStore(form.view, ({ undos }) => undos[undos.length - 1]);

  return (
    <>
      <AmountKeys editor={editor} />
      {undo && (
        <InlineNotice
          message={phraseText(undo.message)}
          actionLabel={t('items.undo')}
          onAction={form.undo}
          onDismiss={form.forgetUndos}
        />
      )}
      <Trouble editor={editor} saving={saving} />
      {!keyboardShown && <ReceiptCheck editor={editor} />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
        <View accessible className="shrink grow">
          <Txt variant="caption" tone="muted">
            {t('totals.total')}
          </Txt>
          <Total form={form} />
        </View>
        <PillButton
          label={t(fromDraft ? 'save.share' : 'save.only')}
          loading={saving.step.at === 'saving'}
          disabled={offline}
          onPress={() => saving.save()}
          className="grow"
        />
      </View>
    </>
  );
}
