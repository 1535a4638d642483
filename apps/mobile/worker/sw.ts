// The service worker: it opens the app when the server does not answer. It stores only the build.
import { clientsClaim } from 'workbox-core';
import { PrecacheFallbackPlugin, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const FILES: PrecacheEntry[];

// The network comes first, so that opening the app always gives the server's own release.
const screens = new NetworkOnly({
  networkTimeoutSeconds: 3,
  plugins: [
    {
      async fetchDidSucceed({ response }) {
        if (response.status >= 500) throw new Error('The server is down behind its proxy');
        return response;
      },
    },
    new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
  ],
});

// The guest page, the API and files are left to the browser.
const NOT_SCREENS = [/^\/(b|api|healthz|\.well-known)([/?]|$)/, /^[^?]*\.\w+(\?|$)/];
registerRoute(new NavigationRoute(screens, { denylist: NOT_SCREENS }));
// A page fetches `/` to learn of a release, so that address has no stored copy.
precacheAndRoute(FILES, { directoryIndex: '' });

// An open page has long since loaded its screens, so it needs nothing from the worker before.
void self.skipWaiting();
clientsClaim();
