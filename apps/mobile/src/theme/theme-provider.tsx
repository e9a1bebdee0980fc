import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { VariableContextProvider } from 'nativewind';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { usePreferences } from '@/lib/preferences.store';
import { PALETTES, type Palette } from '@/theme/palette';
import { SchemeContext } from '@/theme/use-theme';

function cssVariables(palette: Palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--${name}`, color])
  );
}

const VARIABLES = {
  light: cssVariables(PALETTES.light),
  dark: cssVariables(PALETTES.dark)
};

export function ThemeProvider({ children }: PropsWithChildren) {
  const chosen = usePreferences(preferences => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;

  // The keyboard and the system's own sheets follow the choice too.
  useEffect(() => {
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
    }
  }, [chosen]);

  useEffect(() => {
    setBackgroundColorAsync(PALETTES[scheme].page).catch(console.warn);

    if (Platform.OS === 'web') {
      document
        .querySelectorAll('meta[name="theme-color"]')
        .forEach(meta => meta.setAttribute('content', PALETTES[scheme].page));
    }
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <VariableContextProvider value={VARIABLES[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </VariableContextProvider>
    </SchemeContext>
  );
}
