import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PencilSquareIcon } from 'react-native-heroicons/outline';
import { PillButton, Sheet, Txt } from '@/components/common';
import { useConnection } from '@/store/connection';

interface UnsavedSheetProps {
  onSave: () => void;
  onDiscard: () => void;
  /** Leaves with the typing kept on the device. It is offered when saving is not possible. */
  onLater: (() => void) | null;
  onClose: () => void;
}

export function UnsavedSheet(props: UnsavedSheetProps): ReactElement {
  const { onSave, onDiscard, onLater, onClose } = props;
  const { t } = useTranslation('editor');
  const offline = useConnection((state) => state.offline);
  return (
    <Sheet visible title={t('unsaved.title')} icon={PencilSquareIcon} onClose={onClose}>
      <Txt tone="muted">{t('unsaved.message')}</Txt>
      {offline && onLater ? (
        <PillButton label={t('unsaved.later')} onPress={onLater} />
      ) : (
        <PillButton label={t('unsaved.save')} disabled={offline} onPress={onSave} />
      )}
      <PillButton variant="danger" label={t('unsaved.discard')} onPress={onDiscard} />
      <PillButton variant="plain" label={t('save.keepEditing')} onPress={onClose} />
    </Sheet>
  );
}
