import { useEffect } from 'react';
import { declineOpenQuestion } from '@/components/ui/confirm.store';
import { Screen } from '@/components/ui/screen';
import { hideSnack } from '@/components/ui/snackbar.store';
import { LoadingView } from '@/components/ui/states';
import { StoreUnavailableScreen } from '@/features/auth/screens/store-unavailable-screen';
import { AppNavigation } from '@/navigation/app-navigation';
import { authArea } from '@/navigation/auth-area';
import { LazyScreen } from '@/navigation/lazy-screen';
import { notifications } from '@/platform/notifications';
import { clearSharedFiles } from '@/platform/sharing';
import { hideSplash } from '@/platform/splash';
import { SignedOutOverlays } from '@/providers/signed-out-overlays';
import {
  loadSignedInApp,
  useBackgroundDownload
} from '@/providers/use-background-download';
import { useLeftStoreTidying } from '@/providers/use-left-stores';
import { departures, resumeAccount } from '@/store/account-lifecycle';
import { useAccountStore } from '@/store/account.store';
import { AccountContext } from '@/store/use-account';

/** Nothing of a user's may be left on show for whoever signs in next. */
async function clearTraces(userId: string): Promise<void> {
  hideSnack();
  declineOpenQuestion();
  await notifications.cancelAll(userId).finally(clearSharedFiles);
}

/** Shows the part of the app that the account's state allows. */
export function AccountGate() {
  const state = useAccountStore();
  const isOpening = state.status === 'opening';

  useLeftStoreTidying();
  useBackgroundDownload(state.status);

  useEffect(() => {
    if (useAccountStore.getState().status === 'opening') {
      void resumeAccount();
    }

    return departures.subscribe(({ userId }) => {
      clearTraces(userId).catch(console.warn);
    });
  }, []);

  useEffect(() => {
    if (!isOpening) {
      hideSplash();
    }
  }, [isOpening]);

  switch (state.status) {
    case 'opening':
      return (
        <Screen>
          <LoadingView />
        </Screen>
      );
    case 'signed-out':
      return (
        <AppNavigation area={authArea}>
          <SignedOutOverlays>
            <authArea.Screens />
          </SignedOutOverlays>
        </AppNavigation>
      );
    case 'signed-in':
      return (
        <AccountContext key={state.account.user.id} value={state.account}>
          <LazyScreen load={loadSignedInApp} />
        </AccountContext>
      );
    default:
      return (
        <StoreUnavailableScreen reason={state.status} onRetry={resumeAccount} />
      );
  }
}
