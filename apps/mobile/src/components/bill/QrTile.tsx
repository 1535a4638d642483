import { palettes } from '@receipt-splitting/theme';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

// Dark on white in both themes: many cameras cannot read an inverted code.
const { ink, card } = palettes.light;

export const QrTile = memo(function QrTile({ url, label }: { url: string; label?: string }) {
  const { t } = useTranslation('bill');
  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t('share.qr')}
      className="self-center rounded-panel border border-divider p-7"
      style={{ backgroundColor: card }}
    >
      <QRCode value={url} size={184} color={ink} backgroundColor={card} />
    </View>
  );
});
