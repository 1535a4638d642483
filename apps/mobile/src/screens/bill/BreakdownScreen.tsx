import { breakdownOf } from '@receipt-splitting/client/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PrinterIcon, UserMinusIcon } from 'react-native-heroicons/outline';
import { viewerHosts } from '@/api/bills';
import { BillOutdated } from '@/components/bill/BillOutdated';
import { BillPending } from '@/components/bill/BillPending';
import { PaymentDue } from '@/components/bill/paying/PaymentDue';
import { breakdownPage } from '@/components/bill/people/breakdownPage';
import { PersonActions } from '@/components/bill/people/PersonActions';
import { PersonTotal } from '@/components/bill/people/PersonTotal';
import { Card, Frame, IconButton, PillButton, StateNotice } from '@/components/common';
import { printPage } from '@/hooks/bill/printPage';
import { useLiveBill } from '@/hooks/useLiveBill';
import { useWords } from '@/hooks/useWords';
import type { SignedInProps } from '@/navigation/types';
import { showToast } from '@/store/toast';

export function BreakdownScreen({ navigation, route }: SignedInProps<'Breakdown'>): ReactElement {
  const { shareCode, participantId } = route.params;
  const { t } = useTranslation(['bill', 'breakdown']);
  const words = useWords();
  const { live, state } = useLiveBill(shareCode);
  const { bill } = state;
  const leave = (): void => navigation.popTo('Tabs');
  if (!bill) return <BillPending live={live} onLeave={leave} />;
  if (state.outdated) return <BillOutdated live={live} onLeave={leave} />;

  const breakdown = breakdownOf(bill, participantId, words);
  const toBill = (): void => navigation.popTo('BillLive', { shareCode });
  const frame = { title: t('breakdown:title'), subtitle: bill.title, onBack: toBill };
  if (!breakdown) {
    return (
      <Frame {...frame}>
        <StateNotice
          icon={UserMinusIcon}
          title={t('breakdown.gone')}
          actionLabel={t('breakdown.toBill')}
          onAction={toBill}
        />
      </Frame>
    );
  }

  const { person, payment } = breakdown;
  const print = (): void =>
    void printPage(breakdownPage(bill.title, breakdown, words)).catch(() =>
      showToast(words.say('refusal.unexpected')),
    );
  return (
    <Frame
      {...frame}
      actions={<IconButton icon={PrinterIcon} label={t('breakdown:print')} onPress={print} />}
    >
      <ScrollView contentContainerClassName="gap-4 p-6">
        <PersonTotal breakdown={breakdown} />
        {payment && person.standing !== 'nothing' && (
          <Card>
            <PaymentDue payment={payment} />
          </Card>
        )}
        {!bill.payHandle && bill.status === 'open' && viewerHosts(bill) && (
          <PillButton
            variant="outline"
            label={t('breakdown.addHandle')}
            onPress={() => navigation.navigate('Share', { shareCode })}
          />
        )}
        <PersonActions
          bill={bill}
          person={person}
          live={live}
          offline={state.offline}
          onRemoved={toBill}
        />
      </ScrollView>
    </Frame>
  );
}
