import { addAllTexts } from '@/locales/add-all-texts';
import { AppNavigation } from '@/navigation/app-navigation';
import { onboardingArea } from '@/navigation/auth-area';
import { mainArea } from '@/navigation/main-area';
import { Overlays } from '@/providers/overlays';
import { SignedInHosts } from '@/providers/signed-in-hosts';
import { useUserSettings } from '@/store/settings';

export { preloadScreens } from '@/navigation/main-area';

addAllTexts();

export function SignedInApp() {
  const { mainDiscipline } = useUserSettings();

  return mainDiscipline === null ? (
    <AppNavigation key="onboarding" area={onboardingArea}>
      <Overlays>
        <onboardingArea.Screens />
      </Overlays>
    </AppNavigation>
  ) : (
    <AppNavigation key="main" area={mainArea}>
      <Overlays>
        <mainArea.Screens />
        <SignedInHosts />
      </Overlays>
    </AppNavigation>
  );
}
