import {
  createNavigationContainerRef,
  getPathFromState,
  type LinkingOptions,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { serverUrl } from '@/config/server';
import { useSession } from '@/store/session';
import type { SignedInRoutes } from './types';

const config: LinkingOptions<SignedInRoutes>['config'] = {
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
};

export const signedInNavigation = createNavigationContainerRef<SignedInRoutes>();

/** Where the signed-in screens open on a phone, if not at the link that launched the app. */
let startUrl: string | undefined;

function startAt(url: string | undefined): void {
  startUrl = url;
  // A browser's screens open at whatever its address bar holds.
  if (Platform.OS === 'web' && url) history.replaceState(null, '', url);
}

function presentUrl(): string | undefined {
  if (Platform.OS === 'web') return location.href;
  const state = signedInNavigation.isReady() && signedInNavigation.getRootState();
  return state ? serverUrl + getPathFromState(state, config) : startUrl;
}

/**
 * Chooses where each sign-in leads: to a link that came while Sign-in showed; else, for the person
 * whose session expired, to where they were; and else to the dashboard. Opening a bill joins it,
 * so nobody may land on the last person's. Returns a function that stops it.
 */
export function steerSignIns(): () => void {
  const dashboard = `${serverUrl}/`;
  let left: { userId?: string; url?: string } | undefined;
  const stop = useSession.subscribe((now, before) => {
    if (before.token && !now.token) {
      left = now.ending === 'expired' ? { userId: before.user?.id, url: presentUrl() } : {};
      startAt(dashboard);
    } else if (now.token && !before.token && left) {
      startAt(left.userId === now.user?.id ? left.url : dashboard);
    }
  });
  if (Platform.OS === 'web') return stop;
  const links = Linking.addEventListener('url', ({ url }) => {
    // A provider's answer arrives as a link too.
    if (useSession.getState().token || url.startsWith('receipt-splitting://sign-in')) return;
    left = undefined;
    startAt(url);
  });
  return () => {
    stop();
    links.remove();
    startAt(undefined);
  };
}

export function linkingOptions(): LinkingOptions<SignedInRoutes> {
  return {
    prefixes: [createURL('/'), serverUrl],
    config,
    getInitialURL: () => startUrl ?? Linking.getInitialURL(),
  };
}
