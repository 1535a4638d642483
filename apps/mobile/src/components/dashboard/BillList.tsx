import type { BillSummary } from '@receipt-splitting/core';
import { errorText } from '@receipt-splitting/words';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View } from 'react-native';
import { DocumentTextIcon, ExclamationTriangleIcon } from 'react-native-heroicons/outline';
import { useBillList, type BillRole } from '@/api/bills';
import { PillButton, Spinner, StateNotice, Txt } from '@/components/common';
import { usePalette } from '@/hooks/usePalette';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useWords } from '@/hooks/useWords';
import { useConnection } from '@/store/connection';
import { BillRow } from './BillRow';
import { FloatingAdd } from './FloatingAdd';

interface BillListProps {
  billRole: BillRole;
  onOpen: (bill: BillSummary) => void;
  onNew: () => void;
}

export function BillList({ billRole, onOpen, onNew }: BillListProps): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const palette = usePalette();
  const offline = useConnection((state) => state.offline);
  const list = useBillList(billRole);
  const [pulling, setPulling] = useState(false);
  useRefetchOnReturn(list.refetch);

  if (list.isPending) return <Spinner />;

  const bills = list.data ?? [];
  const retry = (): void =>
    void (list.isFetchNextPageError ? list.fetchNextPage() : list.refetch());
  const pull = (): void => {
    setPulling(true);
    void list.refetch().finally(() => setPulling(false));
  };
  const loadMore = (): void => {
    if (list.hasNextPage && !list.isFetchingNextPage && !list.isError) void list.fetchNextPage();
  };

  const notice =
    list.error && !list.data ? (
      <StateNotice
        icon={ExclamationTriangleIcon}
        title={t('dashboard.loadFailed')}
        message={errorText(words, list.error)}
        actionLabel={t('retry')}
        onAction={retry}
      />
    ) : (
      <StateNotice
        icon={DocumentTextIcon}
        title={t('dashboard.empty')}
        message={t(`dashboard.emptyHint.${billRole}`)}
        actionLabel={t('dashboard.newBill')}
        onAction={onNew}
      />
    );

  return (
    <View className="flex-1">
      {list.isError && list.data && !offline && (
        <View className="flex-row items-center justify-between px-6">
          <Txt role="alert" variant="small" tone="danger" className="shrink">
            {t('dashboard.refreshFailed')}
          </Txt>
          <PillButton
            variant="plain"
            label={t('retry')}
            loading={list.isFetching}
            onPress={retry}
          />
        </View>
      )}
      <FlatList
        data={bills}
        keyExtractor={(bill) => bill.shareCode}
        renderItem={({ item }) => (
          <BillRow bill={item} hosted={billRole === 'hosted'} onOpen={onOpen} />
        )}
        contentContainerClassName="grow px-4 pb-24"
        ListEmptyComponent={notice}
        ListFooterComponent={list.isFetchingNextPage ? <Spinner /> : null}
        onEndReached={loadMore}
        refreshControl={
          <RefreshControl
            refreshing={pulling}
            onRefresh={pull}
            tintColor={palette.accent}
            colors={[palette.brand]}
          />
        }
      />
      {bills.length > 0 && <FloatingAdd label={t('dashboard.newBill')} onPress={onNew} />}
    </View>
  );
}
