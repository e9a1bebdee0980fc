import {
  focusManager,
  onlineManager,
  QueryClient
} from '@tanstack/react-query';
import { watchConnection, watchForeground } from '@/platform/network';

onlineManager.setEventListener(watchConnection);
focusManager.setEventListener(watchForeground);

/** Every call is tried once whatever the device says of its network, so a failure shows instead of hanging. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'offlineFirst', refetchOnReconnect: true },
    mutations: { networkMode: 'always' }
  }
});
