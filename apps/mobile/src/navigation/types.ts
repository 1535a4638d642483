import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Bills: undefined;
  Settings: undefined;
};

export type SignedInRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewBill: undefined;
  Scan: { shareCode: string };
  EditItems: { shareCode: string; focus?: 'tip' };
  Share: { shareCode: string };
  BillLive: { shareCode: string };
  Breakdown: { shareCode: string; participantId: string };
};

export type SignedOutRoutes = {
  SignIn: undefined;
};

export type SignedInProps<Name extends keyof SignedInRoutes> = NativeStackScreenProps<
  SignedInRoutes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  SignedInProps<'Tabs'>
>;
