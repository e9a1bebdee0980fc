import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme
} from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmHost } from '@/components/ui/confirm-host';
import { declineOpenQuestion } from '@/components/ui/confirm.store';
import { Snackbar } from '@/components/ui/snackbar';
import {
  awaitedState,
  linkingFor,
  noteAreaShown,
  type Area
} from '@/navigation/linking';
import { StackNavigator } from '@/navigation/stack-navigator';
import { FONT_FAMILY } from '@/theme/fonts';
import { useColors, useScheme } from '@/theme/use-theme';

const font = (fontFamily: string) =>
  ({ fontFamily, fontWeight: 'normal' }) as const;

function useNavigationTheme(): Theme {
  const colors = useColors();

  return {
    dark: useScheme() === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.ink,
      border: colors.line
    },
    fonts: {
      regular: font(FONT_FAMILY.regular),
      medium: font(FONT_FAMILY.medium),
      bold: font(FONT_FAMILY.semibold),
      heavy: font(FONT_FAMILY.bold)
    }
  };
}

/** Mount it afresh for each area and user. Children lie over the screens. */
export function AppNavigation({
  area,
  children
}: PropsWithChildren<{ area: Area }>) {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const [initialState] = useState(() =>
    area === 'main' ? awaitedState() : undefined
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linkingFor(area)}
      initialState={initialState}
      onReady={() => noteAreaShown(area)}
      onStateChange={declineOpenQuestion}
      documentTitle={{ formatter: options => options?.title ?? t('appName') }}
    >
      <View role="main" className="flex-1 bg-page">
        <BottomSheetModalProvider>
          <StackNavigator area={area} />
          {children}
          <ConfirmHost />
        </BottomSheetModalProvider>
        <Snackbar />
      </View>
    </NavigationContainer>
  );
}
