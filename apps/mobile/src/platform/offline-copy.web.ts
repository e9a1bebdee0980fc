import { reloadHolds } from '@/lib/reload-holds';
import type { InstallationState } from '@/platform/installation.types';
import { listScripts, reloadWhenFree, SCOPE } from '@/platform/release.web';

const BUSY_LOCK = 'reload-hold';
/** After this long the app starts on the old release, and reloads at a safe moment. */
const MAX_TAKEOVER_WAIT_MS = 3000;

/** All tabs share one service worker, so each tells the others when it is busy. */
function shareHolds(): void {
  let release: (() => void) | undefined;

  reloadHolds.subscribe((count, before) => {
    if (count === 0) {
      release?.();
    } else if (before === 0) {
      const released = new Promise<void>(resolve => (release = resolve));

      navigator.locks
        .request(BUSY_LOCK, { mode: 'shared' }, () => released)
        .catch(console.warn);
    }
  });
}

async function isAnyTabBusy(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();

  return (
    reloadHolds.getState() > 0 || held.some(({ name }) => name === BUSY_LOCK)
  );
}

async function isThisReleaseCached(): Promise<boolean> {
  const copies = await Promise.all(listScripts().map(src => caches.match(src)));

  return copies.every(Boolean);
}

/** The page's side of web/service-worker.ts. */
export function createOfflineCopy(
  report: (state: Partial<InstallationState>) => void
) {
  const { serviceWorker } = navigator;
  let registration: ServiceWorkerRegistration | undefined;

  function reportProgress(): void {
    const { active, waiting, installing } = registration ?? {};
    const unfinished = installing || waiting ? 'saving' : 'failed';

    installing?.addEventListener('statechange', reportProgress);
    report({
      offlineCopy: active ? 'ready' : unfinished,
      hasUpdate: Boolean(active && waiting)
    });
  }

  async function fetchRelease(): Promise<void> {
    try {
      // Registered each time, because a failed first download undoes it.
      registration = await serviceWorker.register(`${SCOPE}sw.js`);
      registration.addEventListener('updatefound', reportProgress);
      reportProgress();
      await registration.update();
    } catch {
      // No connection. The next return to the app tries again.
      reportProgress();
    }
  }

  async function applyUpdate(): Promise<boolean> {
    const waiting = registration?.active && registration.waiting;

    if (!waiting || (await isAnyTabBusy())) {
      return false;
    }

    waiting.postMessage({ type: 'SKIP_WAITING' });

    return true;
  }

  async function start(): Promise<void> {
    let isControlled = serviceWorker.controller !== null;

    shareHolds();
    serviceWorker.addEventListener('controllerchange', async () => {
      const isUpdate = isControlled;

      isControlled = true;

      // Even the first copy can be newer than the page, if the server was upgraded in between.
      if (isUpdate || !(await isThisReleaseCached())) {
        reloadWhenFree();
      }
    });
    registration = await serviceWorker.getRegistration(SCOPE);
    report({ offlineCopy: registration?.active ? 'ready' : 'saving' });

    if (await applyUpdate()) {
      await new Promise(resolve => setTimeout(resolve, MAX_TAKEOVER_WAIT_MS));
    }
  }

  function followVisibility(): void {
    void (document.hidden ? applyUpdate() : fetchRelease());
  }

  function keepCurrent(): void {
    // Metro's development server has no service worker.
    if (!__DEV__) {
      addEventListener('online', fetchRelease);
      document.addEventListener('visibilitychange', followVisibility);
      void fetchRelease();
    }
  }

  return { start, keepCurrent, applyUpdate };
}
