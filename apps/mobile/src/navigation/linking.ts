import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { serverUrl } from '@/config/server';
import type { SignedInRoutes } from './types';

export function linkingOptions(): LinkingOptions<SignedInRoutes> {
  return {
    prefixes: [createURL('/'), serverUrl],
    config: {
      // A screen opened by its address still has the dashboard to go back to.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Bills: '', Settings: 'settings' } },
        NewBill: 'new',
        Scan: 'bills/:shareCode/scan',
        EditItems: 'bills/:shareCode/edit',
        Share: 'bills/:shareCode/share',
        BillLive: { path: 'bills/:shareCode', alias: ['b/:shareCode'] },
        Breakdown: 'bills/:shareCode/people/:participantId',
      },
    },
  };
}
