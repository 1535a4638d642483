import { ApiError } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExclamationTriangleIcon, LockClosedIcon } from 'react-native-heroicons/outline';
import { viewerHosts } from '@/api/bills';
import { Frame, Spinner, StateNotice } from '@/components/common';
import { ContentsEditor } from '@/components/editor/ContentsEditor';
import { useEditableBill } from '@/hooks/editor/useEditableBill';
import type { SignedInProps } from '@/navigation/types';

export function EditItemsScreen({ navigation, route }: SignedInProps<'EditItems'>): ReactElement {
  const { t } = useTranslation('editor');
  const { shareCode } = route.params;
  const { data, dataUpdatedAt, error, isFetching, refetch } = useEditableBill(shareCode);

  const toBills = () => navigation.popTo('Tabs');
  const toBill = () => navigation.popTo('BillLive', { shareCode });
  const back = () => (navigation.canGoBack() ? navigation.goBack() : toBills());
  const framed = (content: ReactElement) => (
    <Frame title={t('items.heading')} onBack={back}>
      {content}
    </Frame>
  );

  if (isFetching) return framed(<Spinner />);
  if (error instanceof ApiError && error.status === 404) {
    return framed(
      <StateNotice
        icon={ExclamationTriangleIcon}
        title={t('state.gone')}
        message={t('state.goneMessage')}
        actionLabel={t('state.toBills')}
        onAction={toBills}
      />,
    );
  }
  if (error || !data) {
    return framed(
      <StateNotice
        icon={ExclamationTriangleIcon}
        title={t('state.failed')}
        message={error instanceof ApiError ? error.message : undefined}
        actionLabel={t('state.retry')}
        onAction={() => void refetch()}
      />,
    );
  }

  const hosting = viewerHosts(data.bill);
  if (!hosting || data.bill.status === 'locked') {
    const reason = hosting ? 'locked' : 'notHost';
    return framed(
      <StateNotice
        icon={LockClosedIcon}
        title={t(`state.${reason}`)}
        message={t(`state.${reason}Message`)}
        actionLabel={t('state.toBill')}
        onAction={toBill}
      />,
    );
  }

  return (
    <ContentsEditor
      key={dataUpdatedAt}
      source={data}
      onBack={back}
      onReload={() => void refetch()}
      onSaved={(next) => (next === 'share' ? navigation.replace('Share', { shareCode }) : toBill())}
    />
  );
}
