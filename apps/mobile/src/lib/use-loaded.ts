import { useLayoutEffect } from 'react';
import { create, createStore, useStore } from 'zustand';

type Load<Value> = () => Value | Promise<Value>;

type Loading<Value> =
  | { status: 'loading'; settled: Promise<void> }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; retry: () => void };

function startLoading(load: Load<unknown>) {
  return createStore<Loading<unknown>>(set => {
    function attempt(): Loading<unknown> {
      const result = load();

      if (!(result instanceof Promise)) {
        return { status: 'loaded', value: result };
      }

      const settled = result.then(
        value => set({ status: 'loaded', value }, true),
        error => {
          console.warn(error);
          set({ status: 'failed', retry: () => set(attempt(), true) }, true);
        }
      );

      return { status: 'loading', settled };
    }

    return attempt();
  });
}

const stores = new WeakMap<Load<unknown>, ReturnType<typeof startLoading>>();
const useWaitingCount = create(() => 0);

function getStore(load: Load<unknown>) {
  const store = stores.get(load) ?? startLoading(load);

  stores.set(load, store);

  return store;
}

/** Loads ahead of `useLoaded`, and gives an earlier failure another try. It never rejects. */
export async function preload(load: Load<unknown>): Promise<void> {
  const loading = getStore(load).getState();

  if (loading.status === 'failed') {
    loading.retry();
    await preload(load);
  } else if (loading.status === 'loading') {
    await loading.settled;
  }
}

/**
 * Runs a module-level `load` once for the whole app. `React.lazy` would keep a
 * failed download for good, and hold its fallback for 300 ms even on a phone,
 * where the code is already in the bundle.
 */
export function useLoaded<Value>(load: Load<Value>): Loading<Value> {
  const loading = useStore(getStore(load));
  const isWaiting = loading.status !== 'loaded';

  useLayoutEffect(() => void preload(load), [load]);

  useLayoutEffect(() => {
    if (isWaiting) {
      useWaitingCount.setState(count => count + 1);

      return () => useWaitingCount.setState(count => count - 1);
    }
  }, [isWaiting]);

  return loading as Loading<Value>;
}

/** True while anything on show waits in `useLoaded`, for its download or for a retry. */
export function useIsLoading(): boolean {
  return useWaitingCount(count => count > 0);
}
