import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Cog6ToothIcon, DocumentTextIcon } from 'react-native-heroicons/outline';
import {
  Cog6ToothIcon as SolidCogIcon,
  DocumentTextIcon as SolidDocumentIcon,
} from 'react-native-heroicons/solid';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveTabBarContext, Glyph, type IconType } from '@/components/common';
import { useWaitingDrafts } from '@/hooks/editor/useWaitingDrafts';
import { usePalette } from '@/hooks/usePalette';
import { BillsScreen } from '@/screens/dashboard/BillsScreen';
import { later } from './later';
import type { TabRoutes } from './types';

const SettingsScreen = later('SettingsScreen');
const Tab = createBottomTabNavigator<TabRoutes>();

function tab(title: string, resting: IconType, active: IconType): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => <Glyph icon={focused ? active : resting} color={color} />,
  };
}

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useWaitingDrafts();
  return (
    <AboveTabBarContext value={true}>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: palette.accent,
          tabBarInactiveTintColor: palette.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontSize: 12, lineHeight: 18 },
          tabBarStyle: { height: 60 + insets.bottom, elevation: 0 },
        }}
      >
        <Tab.Screen
          name="Bills"
          component={BillsScreen}
          options={tab(t('dashboard.title'), DocumentTextIcon, SolidDocumentIcon)}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={tab(t('settings.title'), Cog6ToothIcon, SolidCogIcon)}
        />
      </Tab.Navigator>
    </AboveTabBarContext>
  );
}
