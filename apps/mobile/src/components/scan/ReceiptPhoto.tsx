import type { Bill } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { PhotoIcon } from 'react-native-heroicons/outline';
import { usePhotoIds } from '@/api/photo';
import { IconButton, Sheet } from '@/components/common';
import { PhotoViewer } from '@/components/editor/PhotoViewer';

/** A header button that opens the bill's photos, for its host. It is absent where there are none. */
export function ReceiptPhoto({ bill }: { bill: Pick<Bill, 'shareCode'> }): ReactElement | null {
  const { t } = useTranslation('editor');
  const { height } = useWindowDimensions();
  const photoIds = usePhotoIds(bill.shareCode);
  const [open, setOpen] = useState(false);
  if (photoIds.length === 0) return null;
  return (
    <>
      <IconButton label={t('photos.view')} icon={PhotoIcon} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={t('photos.photo')}
        scrolls={false}
        onClose={() => setOpen(false)}
      >
        <PhotoViewer shareCode={bill.shareCode} photoIds={photoIds} height={height * 0.55} />
      </Sheet>
    </>
  );
}
