import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { ROUTES_BY_AREA, type Area } from '@/navigation/linking';
import { RouteView } from '@/navigation/route-view';
import { FONT_FAMILY } from '@/theme/fonts';
import { useCalmMotion } from '@/theme/motion';
import { useColors } from '@/theme/use-theme';
import { useWide } from '@/theme/use-wide';

const Stack = createNativeStackNavigator();

const TITLE_SIZE = 17;
const MAX_TITLE_GROWTH = 1.2;

/** A title has one line. iOS never enlarges it, and elsewhere the header takes no cap. */
function useTitleSize(): number {
  const { fontScale } = useWindowDimensions();

  return Platform.OS === 'ios'
    ? TITLE_SIZE
    : Math.floor(TITLE_SIZE * Math.min(1, MAX_TITLE_GROWTH / fontScale));
}

interface Props {
  area: Area;
  /** Lies under the screens of the area. */
  tabs?: ComponentType;
}

export function StackNavigator({ area, tabs }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const fontSize = useTitleSize();
  const wide = useWide();
  const calm = useCalmMotion();

  return (
    <Stack.Navigator
      screenOptions={({ navigation }) => ({
        headerShadowVisible: false,
        headerTintColor: colors.ink,
        headerBackButtonDisplayMode: 'minimal',
        headerBackTitle: t('action.back'),
        headerTitleStyle: { fontFamily: FONT_FAMILY.semibold, fontSize },
        // The browser's stock back arrow is too small for a thumb.
        ...(Platform.OS === 'web' && {
          headerLeft: () => (
            <IconButton
              icon={ArrowLeft}
              label={t('action.back')}
              className="ml-1"
              onPress={() => navigation.goBack()}
            />
          )
        })
      })}
    >
      {tabs && (
        <Stack.Screen
          name="Tabs"
          component={tabs}
          options={{ headerShown: false }}
        />
      )}
      {Object.entries(ROUTES_BY_AREA[area]).map(([name, route]) => {
        const headerShown = route.kind !== 'bare';
        // Not a native modal, which would cover our sheets and the snackbar.
        const animation =
          route.kind === 'form' ? 'slide_from_bottom' : 'default';

        return (
          <Stack.Screen
            key={name}
            name={name}
            options={{
              title: route.title(t),
              headerShown,
              // On a tablet: over the content column, and not at the far edge.
              headerTitleAlign: wide && headerShown ? 'center' : undefined,
              animation: calm ? 'none' : animation
            }}
          >
            {({ route: { params } }) => (
              <RouteView route={route} params={params} />
            )}
          </Stack.Screen>
        );
      })}
    </Stack.Navigator>
  );
}
