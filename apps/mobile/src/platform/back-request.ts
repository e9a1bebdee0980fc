import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button while mounted; the latest caller wins. */
export function useBackRequest(onRequest: () => void): void {
  const request = useEffectEvent(onRequest);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        request();

        return true;
      }
    );

    return () => subscription.remove();
  }, []);
}
