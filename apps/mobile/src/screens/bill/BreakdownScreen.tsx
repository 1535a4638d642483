import { breakdownOf } from '@receipt-splitting/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { UserMinusIcon } from 'react-native-heroicons/outline';
import { viewerHosts } from '@/api/bills';
import { BillPending } from '@/components/bill/BillPending';
import { PayTo } from '@/components/bill/PayTo';
import { PersonActions } from '@/components/bill/PersonActions';
import { PersonTotal } from '@/components/bill/PersonTotal';
import { Frame, PillButton, StateNotice } from '@/components/common';
import { useLiveBill } from '@/hooks/useLiveBill';
import { useLocale } from '@/hooks/useLocale';
import type { SignedInProps } from '@/navigation/types';

export function BreakdownScreen({ navigation, route }: SignedInProps<'Breakdown'>): ReactElement {
  const { shareCode, participantId } = route.params;
  const { t } = useTranslation('bill');
  const locale = useLocale();
  const { live, state } = useLiveBill(shareCode);
  const { bill } = state;

  if (!bill) return <BillPending live={live} onLeave={() => navigation.popTo('Tabs')} />;

  const breakdown = breakdownOf(bill, participantId, locale);
  const managing = bill.status === 'open' && viewerHosts(bill);
  const toBill = (): void => navigation.popTo('BillLive', { shareCode });
  const footer = bill.payHandle ? (
    <PayTo handle={bill.payHandle} />
  ) : (
    managing && (
      <PillButton
        variant="outline"
        label={t('breakdown.addHandle')}
        onPress={() => navigation.navigate('Share', { shareCode })}
      />
    )
  );

  return (
    <Frame
      title={t('breakdown.title')}
      subtitle={bill.title}
      onBack={toBill}
      footer={breakdown && footer}
    >
      {breakdown ? (
        <ScrollView contentContainerClassName="gap-4 p-6">
          <PersonTotal breakdown={breakdown} />
          {managing && (
            <PersonActions
              bill={bill}
              person={breakdown.person}
              live={live}
              offline={state.offline}
              onRemoved={toBill}
            />
          )}
        </ScrollView>
      ) : (
        <StateNotice
          icon={UserMinusIcon}
          title={t('breakdown.gone')}
          actionLabel={t('breakdown.toBill')}
          onAction={toBill}
        />
      )}
    </Frame>
  );
}
