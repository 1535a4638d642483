import type { LiveState } from '@receipt-splitting/client';
import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LockClosedIcon } from 'react-native-heroicons/outline';
import { viewerHosts } from '@/api/bills';
import { BillPending } from '@/components/bill/BillPending';
import { Frame, StateNotice } from '@/components/common';
import { ContentsEditor } from '@/components/editor/ContentsEditor';
import { useEditor } from '@/hooks/editor/useEditor';
import { useHeldBill } from '@/hooks/useLiveBill';
import type { SignedInProps } from '@/navigation/types';

/** Why the bill cannot be edited. One that has not loaded can be, from the device's copy. */
function obstacleOf({ phase, bill }: LiveState): 'gone' | 'notHost' | 'locked' | null {
  if (phase === 'gone') return 'gone';
  if (bill && !viewerHosts(bill)) return 'notHost';
  return bill?.status === 'locked' ? 'locked' : null;
}

function BillEditing({ navigation, route }: SignedInProps<'EditItems'>): ReactElement | null {
  const { t } = useTranslation('editor');
  const { shareCode, focus } = route.params;
  const live = useHeldBill(shareCode);
  const editor = useEditor(shareCode, live);
  const obstacle = useSyncExternalStore(live.subscribe, () => obstacleOf(live.getState()));

  const toBills = useCallback(() => navigation.popTo('Tabs'), [navigation]);
  const scan = useCallback(
    () => navigation.navigate('Scan', { shareCode }),
    [navigation, shareCode],
  );
  const toBill = () => navigation.popTo('BillLive', { shareCode });
  const back = () => (navigation.canGoBack() ? navigation.goBack() : toBills());

  if (obstacle === 'locked' || obstacle === 'notHost') {
    return (
      <Frame title={t('items.heading')} onBack={back}>
        <StateNotice
          icon={LockClosedIcon}
          title={t(`state.${obstacle}`)}
          message={t(`state.${obstacle}Message`)}
          actionLabel={t('state.toBill')}
          onAction={toBill}
        />
      </Frame>
    );
  }
  if (obstacle || editor === null) return <BillPending live={live} onLeave={toBills} />;
  if (!editor) return null;
  return (
    <ContentsEditor
      editor={editor}
      startAt={focus === 'tip' ? focus : undefined}
      onBack={back}
      onScan={scan}
      onSaved={editor.fromDraft ? () => navigation.replace('Share', { shareCode }) : toBill}
      onDeleted={toBills}
    />
  );
}

/** A link to another bill's editor can reuse this screen, and must start afresh. */
export function EditItemsScreen(props: SignedInProps<'EditItems'>): ReactElement {
  return <BillEditing key={props.route.params.shareCode} {...props} />;
}
