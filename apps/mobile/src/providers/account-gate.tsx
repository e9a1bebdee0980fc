import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { declineOpenQuestion } from '@/components/ui/confirm.store';
import { Screen } from '@/components/ui/screen';
import { hideSnack } from '@/components/ui/snackbar.store';
import { LoadingView } from '@/components/ui/states';
import { NoServerScreen } from '@/features/auth/screens/no-server-screen';
import { StoreUnavailableScreen } from '@/features/auth/screens/store-unavailable-screen';
import { AppNavigation } from '@/navigation/app-navigation';
import { notifications } from '@/platform/notifications';
import { clearSharedFiles } from '@/platform/sharing';
import { SignedInHosts } from '@/providers/signed-in-hosts';
import { useLeftStoreTidying } from '@/providers/use-left-stores';
import { departures, resumeAccount } from '@/store/account-lifecycle';
import { useAccountStore } from '@/store/account.store';
import { hasServerAddress } from '@/store/server';
import { useUserSettings } from '@/store/settings';
import { AccountContext } from '@/store/use-account';

/** Nothing of a user's may be left on show for whoever signs in next. */
async function clearTracesOf(userId: string): Promise<void> {
  hideSnack();
  declineOpenQuestion();
  await notifications.cancelAll(userId).finally(clearSharedFiles);
}

function SignedInApp() {
  const { mainDiscipline } = useUserSettings();

  return mainDiscipline === null ? (
    <AppNavigation key="onboarding" area="onboarding" />
  ) : (
    <AppNavigation key="main" area="main">
      <SignedInHosts />
    </AppNavigation>
  );
}

/** Shows the part of the app that the account's state allows. */
export function AccountGate() {
  const state = useAccountStore();
  const isOpening = hasServerAddress && state.status === 'opening';

  useLeftStoreTidying();
  useEffect(() => {
    if (hasServerAddress && useAccountStore.getState().status === 'opening') {
      void resumeAccount();
    }

    return departures.subscribe(({ userId }) => {
      clearTracesOf(userId).catch(console.warn);
    });
  }, []);

  useEffect(() => {
    if (!isOpening) {
      hideSplash();
    }
  }, [isOpening]);

  if (!hasServerAddress) {
    return <NoServerScreen />;
  }

  switch (state.status) {
    case 'opening':
      return (
        <Screen>
          <LoadingView />
        </Screen>
      );
    case 'signed-out':
      return <AppNavigation area="auth" />;
    case 'signed-in':
      return (
        <AccountContext key={state.account.user.id} value={state.account}>
          <SignedInApp />
        </AccountContext>
      );
    default:
      return (
        <StoreUnavailableScreen reason={state.status} onRetry={resumeAccount} />
      );
  }
}
