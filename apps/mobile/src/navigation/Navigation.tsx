import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { guardTaps } from '@/components/common';
import { InLanguage } from '@/i18n/InLanguage';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { useSession } from '@/store/session';
import { later } from './later';
import { linkingOptions, signedInNavigation } from './linking';
import { Tabs } from './Tabs';
import type { SignedInRoutes, SignedOutRoutes } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const NewBillScreen = later('NewBillScreen');
const ScanScreen = later('ScanScreen');
const EditItemsScreen = later('EditItemsScreen');
const ShareScreen = later('ShareScreen');
const BillLiveScreen = later('BillLiveScreen');
const BreakdownScreen = later('BreakdownScreen');

const SignedIn = createNativeStackNavigator<SignedInRoutes>();
const SignedOut = createNativeStackNavigator<SignedOutRoutes>();
const OWN_HEADER = { headerShown: false };
const inLanguage = ({ children }: { children: ReactNode }) => <InLanguage>{children}</InLanguage>;

/** Each stack has its own container. Only the signed-in one reads links: see `steerSignIns`. */
export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const signedIn = useSession((state) => state.token !== null);
  const linking = useMemo(() => linkingOptions(), []);
  const shared = {
    theme: useNavigationTheme(),
    documentTitle: { formatter: () => t('appName') },
    onStateChange: guardTaps,
  };

  if (!signedIn) {
    return (
      <NavigationContainer key="signed-out" {...shared}>
        <StatusBar style="auto" />
        <SignedOut.Navigator screenOptions={OWN_HEADER} screenLayout={inLanguage}>
          <SignedOut.Screen name="SignIn" component={SignInScreen} />
        </SignedOut.Navigator>
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer key="signed-in" linking={linking} ref={signedInNavigation} {...shared}>
      <StatusBar style="light" />
      <SignedIn.Navigator screenOptions={OWN_HEADER}>
        <SignedIn.Screen name="Tabs" component={Tabs} />
        <SignedIn.Group screenLayout={inLanguage}>
          <SignedIn.Screen name="NewBill" component={NewBillScreen} />
          <SignedIn.Screen name="Scan" component={ScanScreen} />
          <SignedIn.Screen name="EditItems" component={EditItemsScreen} />
          <SignedIn.Screen name="Share" component={ShareScreen} />
          <SignedIn.Screen name="BillLive" component={BillLiveScreen} />
          <SignedIn.Screen name="Breakdown" component={BreakdownScreen} />
        </SignedIn.Group>
      </SignedIn.Navigator>
    </NavigationContainer>
  );
}
