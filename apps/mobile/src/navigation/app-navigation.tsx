import {
  DefaultTheme,
  NavigationContainer,
  type Theme
} from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { declineOpenQuestion } from '@/components/ui/confirm.store';
import {
  getAwaitedState,
  noteAreaShown,
  type Area
} from '@/navigation/linking';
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

/** Mount it afresh for each area and user. */
export function AppNavigation({
  area,
  children
}: PropsWithChildren<{ area: Area }>) {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const [initialState] = useState(() => getAwaitedState(area));

  return (
    <NavigationContainer
      theme={theme}
      linking={area.linking}
      initialState={initialState}
      onReady={() => noteAreaShown(area)}
      onStateChange={declineOpenQuestion}
      documentTitle={{ formatter: options => options?.title ?? t('appName') }}
    >
      <View role="main" className="flex-1 bg-page">
        {children}
      </View>
    </NavigationContainer>
  );
}
