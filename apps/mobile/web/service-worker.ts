import { clientsClaim } from 'workbox-core';
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Every file of this release, from scripts/finish-web-export.mts. Nothing else is ever cached. */
declare const RELEASE_FILES: PrecacheEntry[];

// TypeScript's worker types cannot share a project with the DOM's.
declare function skipWaiting(): Promise<void>;
declare const clients: {
  matchAll(): Promise<{ focus(): Promise<unknown> }[]>;
  openWindow(url: string): Promise<unknown>;
};

interface NotificationClick extends Event {
  notification: Notification;
  waitUntil(work: Promise<unknown>): void;
}

const FILE_ADDRESS = /^[^?]*\.\w+(\?|$)/;

// Workbox would download again what the page already has, such as CanvasKit.
addPlugins([
  {
    requestWillFetch: async ({ request }) =>
      request.cache === 'reload'
        ? new Request(request, { cache: 'no-cache' })
        : request
  }
]);
precacheAndRoute(RELEASE_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('index.html'), {
    denylist: [FILE_ADDRESS]
  })
);
clientsClaim();

// A new release waits until a page says that nothing would be interrupted.
addEventListener('message', ({ data }) => {
  if (data?.type === 'SKIP_WAITING') {
    void skipWaiting();
  }
});

addEventListener('notificationclick', event => {
  const click = event as NotificationClick;

  click.notification.close();
  click.waitUntil(
    clients
      .matchAll()
      .then(
        ([page]) => page?.focus() ?? clients.openWindow(click.notification.data)
      )
  );
});
