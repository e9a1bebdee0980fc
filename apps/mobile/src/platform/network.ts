import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

type Watch = (report: (isOn: boolean) => void) => () => void;

export const watchConnection: Watch = report => {
  const subscription = addNetworkStateListener(({ isConnected }) =>
    report(isConnected !== false)
  );

  return () => subscription.remove();
};

export const watchForeground: Watch = report => {
  const subscription = AppState.addEventListener('change', state => {
    // Under Control Centre or a system question iOS says `inactive`, and the app runs on.
    if (state !== 'inactive') {
      report(state === 'active');
    }
  });

  return () => subscription.remove();
};
