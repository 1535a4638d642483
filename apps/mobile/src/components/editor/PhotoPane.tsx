import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TrashIcon } from 'react-native-heroicons/outline';
import { useDeletePhoto } from '@/api/photo';
import { PillButton, Sheet, Txt } from '@/components/common';
import type { Editor } from '@/hooks/editor/useEditor';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { errorText } from '@/i18n';
import { PhotoViewer } from './PhotoViewer';

interface PhotoPaneProps {
  editor: Editor;
  photoIds: string[];
}

/** The photos above the rows, which stay in reach under them. */
export function PhotoPane({ editor: { shareCode, live }, photoIds }: PhotoPaneProps): ReactElement {
  const { t } = useTranslation('editor');
  const { height } = useWindowDimensions();
  const [doomed, setDoomed] = useState<string | null>(null);
  const deletion = useDeletePhoto(shareCode, live);
  const close = (): void => {
    setDoomed(null);
    deletion.reset();
  };
  return (
    <View className="border-b border-divider">
      <PhotoViewer
        shareCode={shareCode}
        photoIds={photoIds}
        height={Math.round(height * (useKeyboardShown() ? 0.13 : 0.26))}
        onDelete={setDoomed}
      />
      {doomed && (
        <Sheet visible title={t('photos.question')} icon={TrashIcon} onClose={close}>
          <Txt variant="small" tone={deletion.error ? 'danger' : 'muted'}>
            {deletion.error ? errorText(deletion.error) : t('photos.warning')}
          </Txt>
          <PillButton
            variant="danger"
            label={t('draft.confirm')}
            loading={deletion.isPending}
            onPress={() => deletion.mutate(doomed, { onSuccess: close })}
          />
        </Sheet>
      )}
    </View>
  );
}
