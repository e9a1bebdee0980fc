import { useRoute } from '@react-navigation/native';
import { Suspense, type PropsWithChildren } from 'react';
import { Screen } from '@/components/ui/screen';
import { LoadingView } from '@/components/ui/states';
import { useIsBulkLoaded } from '@/store/use-bulk';

/** Only Home shows before the whole store is read. It suspends if it needs more, as it does for a draft. */
export function BulkGate({ children }: PropsWithChildren) {
  const isHome = useRoute().name === 'Home';
  const isLoaded = useIsBulkLoaded(!isHome);
  const fallback = !isLoaded && (
    <Screen>
      <LoadingView />
    </Screen>
  );

  return (
    <Suspense fallback={fallback}>
      {isLoaded || isHome ? children : fallback}
    </Suspense>
  );
}
