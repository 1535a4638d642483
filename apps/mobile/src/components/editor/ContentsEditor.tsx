import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoIcon } from 'react-native-heroicons/outline';
import { useStore } from 'zustand';
import { usePhotoIds } from '@/api/photo';
import { Frame, IconButton } from '@/components/common';
import { cellKey } from '@/forms/contents';
import type { Editor } from '@/hooks/editor/useEditor';
import { useLeaving } from '@/hooks/editor/useLeaving';
import { useSaving } from '@/hooks/editor/useSaving';
import { useScanIntake } from '@/hooks/editor/useScanIntake';
import { BelowRows } from './BelowRows';
import { EditorSheets } from './EditorSheets';
import { InlineNotice } from './InlineNotice';
import { ItemTable } from './ItemTable';
import { PhotoPane } from './PhotoPane';
import { SaveBar } from './SaveBar';

interface ContentsEditorProps {
  editor: Editor;
  startAt: 'tip' | undefined;
  onBack: () => void;
  onScan: () => void;
  onSaved: () => void;
  onDeleted: () => void;
}

/** Says that an earlier visit's typing is back, until that is saved or discarded. */
function Resumed(props: { editor: Editor; onDiscard: () => void }): ReactElement | null {
  const { t } = useTranslation('editor');
  const waiting = useStore(props.editor.sync.state, (now) => now.unsaved && now.status === 'open');
  const [over, setOver] = useState(false);
  if (!waiting && !over) setOver(true);
  if (over) return null;
  return (
    <InlineNotice
      className="mx-4 mt-4"
      message={t('unsaved.restored')}
      actionLabel={t('unsaved.discardShort')}
      onAction={props.onDiscard}
    />
  );
}

export function ContentsEditor(props: ContentsEditorProps): ReactElement {
  const { editor, startAt, onBack, onScan, onSaved, onDeleted } = props;
  const { shareCode, form, focus } = editor;
  const { t } = useTranslation('editor');
  const title = useWatch({ control: form.control, name: 'title' });
  const leaving = useLeaving(editor);
  const saving = useSaving(editor, () => leaving.unasked(onSaved));
  const photoIds = usePhotoIds(shareCode);
  const [photosShown, setPhotosShown] = useState(false);
  const { goTo } = saving;
  const adjust = useCallback((id: string) => goTo({ at: 'adjustment', id }), [goTo]);
  useScanIntake(editor);

  useEffect(() => {
    const { rowIds } = form.current();
    if (startAt) focus.moveTo(form.values().tipKind === 'amount' ? 'tipAmount' : 'tipPercent');
    else if (rowIds.length === 1) focus.moveTo(cellKey(rowIds[0]!, 'name'));
  }, [focus, form, startAt]);

  return (
    <Frame
      title={t('items.heading')}
      subtitle={title}
      onBack={onBack}
      actions={
        photoIds.length > 0 && (
          <IconButton
            label={t(photosShown ? 'photos.hide' : 'photos.view')}
            icon={PhotoIcon}
            onPress={() => setPhotosShown(!photosShown)}
          />
        )
      }
      footer={<SaveBar editor={editor} saving={saving} />}
    >
      {photosShown && photoIds.length > 0 && <PhotoPane editor={editor} photoIds={photoIds} />}
      <ItemTable
        editor={editor}
        onAdjust={adjust}
        above={
          editor.resumed && <Resumed editor={editor} onDiscard={() => goTo({ at: 'discarding' })} />
        }
        below={
          <BelowRows editor={editor} onAdjust={adjust} onScan={onScan} onDeleted={onDeleted} />
        }
      />
      <EditorSheets editor={editor} saving={saving} leaving={leaving} onBack={onBack} />
    </Frame>
  );
}
