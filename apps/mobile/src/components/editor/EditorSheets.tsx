import type { ReactElement } from 'react';
import type { Editor } from '@/hooks/editor/useEditor';
import type { Leaving } from '@/hooks/editor/useLeaving';
import { EDITING, type Saving } from '@/hooks/editor/useSaving';
import { AdjustmentSheet } from './AdjustmentSheet';
import { ClaimsSheet } from './ClaimsSheet';
import { StaleSheet } from './StaleSheet';
import { UnsavedSheet } from './UnsavedSheet';

interface EditorSheetsProps {
  editor: Editor;
  saving: Saving;
  leaving: Leaving;
  onBack: () => void;
}

/** The one question, if any, that the editor is asking. */
export function EditorSheets(props: EditorSheetsProps): ReactElement | null {
  const { editor, saving, leaving, onBack } = props;
  const { form, sync } = editor;
  const { step } = saving;
  const close = (): void => {
    leaving.stay();
    saving.goTo(EDITING);
  };

  if (leaving.proceed || step.at === 'discarding') {
    return (
      <UnsavedSheet
        onSave={() => {
          leaving.stay();
          saving.save();
        }}
        onDiscard={() => {
          sync.discard();
          saving.goTo(EDITING);
          // Without the bill, there is nothing to show in place of the typing.
          if (leaving.proceed) leaving.proceed();
          else if (!sync.bill()) leaving.unasked(onBack);
        }}
        onLater={leaving.proceed}
        onClose={close}
      />
    );
  }
  if (step.at === 'adjustment') return <AdjustmentSheet form={form} id={step.id} onClose={close} />;
  if (step.at === 'claims') {
    return <ClaimsSheet editor={editor} onAgree={saving.save} onClose={close} />;
  }
  if (step.at !== 'conflict') return null;
  return (
    <StaleSheet
      onKeepMine={() => {
        sync.keepMine();
        if (step.whileSaving) saving.save();
        else close();
      }}
      onLoadTheirs={() => {
        sync.discard();
        close();
      }}
      onClose={close}
    />
  );
}
