import { Screen } from '@/components/ui/screen';
import { LoadingView } from '@/components/ui/states';

export function PendingScreen() {
  return (
    <Screen>
      <LoadingView />
    </Screen>
  );
}
