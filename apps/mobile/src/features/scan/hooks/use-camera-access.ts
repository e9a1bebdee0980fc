import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { attempt } from '@/lib/actions';

export function useCameraAccess() {
  const [permission, request, refresh] = useCameraPermissions();

  // The user may come back from the system's settings with another answer.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refresh().catch(console.warn);
      }
    });

    return () => subscription.remove();
  }, [refresh]);

  return {
    isKnown: permission !== null,
    isGranted: permission?.granted ?? false,
    isDenied: permission?.status === 'denied',
    canAsk: permission?.canAskAgain ?? true,
    ask: () => void attempt(request),
    /** A page cannot open its browser's settings. */
    openSettings:
      Platform.OS === 'web'
        ? undefined
        : () => void attempt(() => Linking.openSettings())
  };
}
