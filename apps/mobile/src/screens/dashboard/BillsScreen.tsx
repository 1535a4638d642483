import type { BillSummary } from '@receipt-splitting/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BillRole } from '@/api/bills';
import { Frame, Segments } from '@/components/common';
import { BillList } from '@/components/dashboard/BillList';
import type { TabProps } from '@/navigation/types';

const ROLES: BillRole[] = ['hosted', 'joined'];

export function BillsScreen({ navigation }: TabProps<'Bills'>): ReactElement {
  const { t } = useTranslation();
  const [role, setRole] = useState<BillRole>('hosted');
  const open = ({ shareCode, status }: BillSummary): void =>
    navigation.navigate(status === 'draft' ? 'EditItems' : 'BillLive', { shareCode });
  return (
    <Frame title={t('dashboard.title')}>
      <View className="px-4 pb-2 pt-4">
        <Segments
          label={t('dashboard.which')}
          options={ROLES.map((value) => ({ value, label: t(`dashboard.${value}`) }))}
          value={role}
          onChange={setRole}
        />
      </View>
      <BillList
        key={role}
        billRole={role}
        onOpen={open}
        onNew={() => navigation.navigate('NewBill')}
      />
    </Frame>
  );
}
