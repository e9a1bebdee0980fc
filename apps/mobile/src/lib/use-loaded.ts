import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

type Load<Value> = () => Value | Promise<Value>;

type Loading<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; retry: () => void };

const stores = new WeakMap<Load<unknown>, StoreApi<Loading<unknown>>>();

function startLoading(load: Load<unknown>) {
  return createStore<Loading<unknown>>(set => {
    function attempt(): Loading<unknown> {
      const result = load();

      if (!(result instanceof Promise)) {
        return { status: 'loaded', value: result };
      }

      result.then(
        value => set({ status: 'loaded', value }, true),
        error => {
          console.warn(error);
          set({ status: 'failed', retry: () => set(attempt(), true) }, true);
        }
      );

      return { status: 'loading' };
    }

    return attempt();
  });
}

function getStore<Value>(load: Load<Value>) {
  const store = stores.get(load) ?? startLoading(load);

  stores.set(load, store);

  return store as StoreApi<Loading<Value>>;
}

/**
 * Runs a module-level `load` once for the whole app. `React.lazy` would keep a
 * failed download for good, and hold its fallback for 300 ms even on a phone,
 * where the code is already in the bundle.
 */
export function useLoaded<Value>(load: Load<Value>): Loading<Value> {
  const store = getStore(load);

  // Each new use gives an earlier failure another try.
  useEffect(() => {
    const loading = store.getState();

    if (loading.status === 'failed') {
      loading.retry();
    }
  }, [store]);

  return useStore(store);
}
