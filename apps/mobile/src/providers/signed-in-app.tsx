import { addAllTexts } from '@/locales/add-all-texts';
import { AppNavigation } from '@/navigation/app-navigation';
import { StackNavigator } from '@/navigation/stack-navigator';
import { TabNavigator } from '@/navigation/tab-navigator';
import { Overlays } from '@/providers/overlays';
import { SignedInHosts } from '@/providers/signed-in-hosts';
import { useUserSettings } from '@/store/settings';

addAllTexts();

export function SignedInApp() {
  const { mainDiscipline } = useUserSettings();

  return mainDiscipline === null ? (
    <AppNavigation key="onboarding" area="onboarding">
      <Overlays>
        <StackNavigator area="onboarding" />
      </Overlays>
    </AppNavigation>
  ) : (
    <AppNavigation key="main" area="main">
      <Overlays>
        <StackNavigator area="main" tabs={TabNavigator} />
        <SignedInHosts />
      </Overlays>
    </AppNavigation>
  );
}
