import type { Bill } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { PhotoIcon } from 'react-native-heroicons/outline';
import { useReceiptPhoto } from '@/api/photo';
import { IconButton, Sheet } from '@/components/common';

/** A header button that opens the scanned photo. It is absent from a bill without one. */
export function ReceiptPhoto({ bill }: { bill: Bill }): ReactElement | null {
  const { t } = useTranslation('scan');
  const { data: uri } = useReceiptPhoto(bill.shareCode, bill.items.length > 0);
  const [open, setOpen] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(0.5);
  if (!uri) return null;

  const show = () => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
    setOpen(true);
  };
  return (
    <>
      <IconButton label={t('viewPhoto')} icon={PhotoIcon} onPress={show} />
      <Sheet visible={open} title={t('photo')} onClose={() => setOpen(false)}>
        <Image
          source={{ uri }}
          accessible
          aria-label={t('photo')}
          resizeMode="contain"
          style={{ width: '100%', aspectRatio }}
        />
      </Sheet>
    </>
  );
}
