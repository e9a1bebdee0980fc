import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useAttempt } from '@/lib/actions';
import { exactAlarms } from '@/platform/exact-alarms';
import { notifications } from '@/platform/notifications';

async function findMissingPermission() {
  if ((await notifications.permission()) === 'denied') {
    return 'notifications' as const;
  }

  return exactAlarms.needPermission() ? ('exactAlarms' as const) : null;
}

/** What the phone must still allow for the timer to signal from the background. */
export function useTimerPermission() {
  const { run } = useAttempt();
  // As a query, it is read again on each return from the system's settings.
  const { data: missing, refetch } = useQuery({
    queryKey: ['timer-permission'],
    queryFn: findMissingPermission,
    enabled: notifications.canSchedule,
    networkMode: 'always',
    gcTime: 0
  });

  return {
    missing,
    openSetting: () =>
      run(async () => {
        await (missing === 'exactAlarms'
          ? exactAlarms.requestPermission()
          : Linking.openSettings());
        await refetch();
      })
  };
}
