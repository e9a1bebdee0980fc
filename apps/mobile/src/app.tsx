import { AppNavigation } from '@/navigation/app-navigation';
import { AppProviders } from '@/providers/app-providers';
import { SignedInHosts } from '@/providers/signed-in-hosts';

export function App() {
  return (
    <AppProviders>
      <AppNavigation area="main">
        <SignedInHosts />
      </AppNavigation>
    </AppProviders>
  );
}
