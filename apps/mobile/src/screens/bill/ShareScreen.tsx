import { headCount } from '@receipt-splitting/client/table';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  ArrowUpOnSquareIcon,
  DocumentDuplicateIcon,
  PencilSquareIcon,
} from 'react-native-heroicons/outline';
import { viewerHosts } from '@/api/bills';
import { BillPending } from '@/components/bill/BillPending';
import { HandleField } from '@/components/bill/paying/HandleField';
import { QrTile } from '@/components/bill/QrTile';
import { Card, Frame, IconButton, PillButton, StateNotice, Txt } from '@/components/common';
import { useHandOff } from '@/hooks/bill/useHandOff';
import { usePayHandleField } from '@/hooks/bill/usePayHandleField';
import { useLiveBill } from '@/hooks/useLiveBill';
import type { SignedInProps } from '@/navigation/types';

export function ShareScreen({ navigation, route }: SignedInProps<'Share'>): ReactElement {
  const { shareCode } = route.params;
  const { t } = useTranslation('bill');
  const { live, state } = useLiveBill(shareCode);
  const { bill } = state;
  const handOff = useHandOff();
  const handle = usePayHandleField(live, shareCode, bill?.payHandle ?? null);
  const [warned, setWarned] = useState<string | null>(null);
  // The system's back gesture neither blurs the field nor presses a button.
  useEffect(() => navigation.addListener('beforeRemove', () => void handle.save()));

  if (!bill) return <BillPending live={live} onLeave={() => navigation.popTo('Tabs')} />;
  if (bill.status === 'draft') {
    return (
      <Frame title={t('share.title')} subtitle={bill.title} onBack={() => navigation.popTo('Tabs')}>
        <StateNotice
          icon={PencilSquareIcon}
          title={t('draft.notShared', { ns: 'editor' })}
          message={t('draft.notSharedMessage', { ns: 'editor' })}
          actionLabel={t('items.heading', { ns: 'editor' })}
          onAction={() => navigation.replace('EditItems', { shareCode })}
        />
      </Frame>
    );
  }

  const hosting = viewerHosts(bill);
  const locked = bill.status === 'locked';
  const joined = headCount(bill) - 1;

  // A handle that cannot be saved holds the screen once, so that its error is seen.
  async function leave(): Promise<void> {
    if (warned === handle.text || (await handle.save()))
      navigation.popTo('BillLive', { shareCode });
    else setWarned(handle.text);
  }

  return (
    <Frame
      title={t('share.title')}
      subtitle={bill.title}
      onBack={() => void leave()}
      footer={<PillButton label={t('share.next')} onPress={() => void leave()} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-6">
        <View className="gap-1">
          <Txt variant="heading" className="text-center">
            {t(locked ? 'share.headlineLocked' : 'share.headline')}
          </Txt>
          <Txt aria-live="polite" variant="small" tone="muted" className="text-center">
            {joined > 0 ? t('share.joined', { count: joined }) : t('share.pitch')}
          </Txt>
        </View>
        <QrTile url={bill.shareUrl} />
        <Card padded={false} className="flex-row items-center gap-2 py-2 pl-4 pr-2">
          <Txt
            selectable
            numberOfLines={1}
            ellipsizeMode="middle"
            variant="small"
            className="min-w-0 flex-1"
          >
            {bill.shareUrl}
          </Txt>
          <IconButton
            tone="tinted"
            icon={DocumentDuplicateIcon}
            label={t('share.copy')}
            onPress={() => void handOff.copy(bill.shareUrl, t('share.copied'))}
          />
        </Card>
        <PillButton
          variant="outline"
          icon={ArrowUpOnSquareIcon}
          label={t('share.send')}
          onPress={() => void handOff.share(bill.shareUrl, t('share.copied'))}
        />
        {hosting && (
          <HandleField
            shareCode={shareCode}
            onTakeLast={(last) => void handle.save(last)}
            hint={t(locked ? 'share.handleLocked' : 'share.handleHint')}
            editable={!locked && !state.offline}
            error={handle.error}
            value={handle.text}
            onChangeText={handle.setText}
            onBlur={() => void handle.save()}
          />
        )}
        {hosting && !locked && handle.unsaved && (
          <PillButton
            variant="outline"
            label={t('save.only', { ns: 'editor' })}
            disabled={state.offline}
            onPress={() => void handle.save()}
          />
        )}
      </ScrollView>
    </Frame>
  );
}
