import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useLayoutEffect } from 'react';

type Routes = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

/**
 * Typed `navigate`, `replace`, `push` and `goBack`. A tab is opened with
 * `popTo('Tabs', { screen: 'Sessions' })`.
 */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

/** Replaces the route's fixed title with one from the screen's data. */
export function useHeaderTitle(title: string | undefined): void {
  const navigation = useAppNavigation();

  useLayoutEffect(() => {
    if (title !== undefined) {
      navigation.setOptions({ title });
    }
  }, [navigation, title]);
}
