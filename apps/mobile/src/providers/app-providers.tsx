import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider
} from 'react-native-safe-area-context';
import { i18n } from '@/locales/i18n';
import { useAppliedSettings } from '@/providers/use-applied-settings';
import { queryClient } from '@/store/query-client';
import { FONT_SOURCES } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/theme-provider';

export function AppProviders({ children }: PropsWithChildren) {
  const [fontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // A browser renders under its splash while the fonts download.
  const canRender =
    process.env.EXPO_OS === 'web' || fontsLoaded || fontError !== null;

  useAppliedSettings();

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>{canRender && children}</ThemeProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
