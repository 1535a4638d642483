import type { ReactElement } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useHistoryEntry } from '@/navigation/useHistoryEntry';
import type { SheetModalProps } from './SheetModal';
import { ToastOutlet } from './ToastOutlet';

/** The Modal keeps focus inside and answers Escape. CSS slides it, so no gesture library loads. */
export function SheetModal({ label, onClose, children }: SheetModalProps): ReactElement {
  useHistoryEntry(onClose);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 cursor-default bg-scrim opacity-50"
        onPress={onClose}
      />
      <View className="mt-auto w-full max-w-[560px] self-center rounded-t-panel bg-card pt-4 web:motion-safe:animate-rise">
        {children}
      </View>
      <ToastOutlet />
    </Modal>
  );
}
