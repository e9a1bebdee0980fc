import { Platform } from 'react-native';

/** For the list of signed-in devices. Undefined in a browser, which the server names by its User-Agent. */
export function getDeviceName(): string | undefined {
  switch (Platform.OS) {
    case 'ios':
      return Platform.isPad ? 'iPad' : 'iPhone';
    case 'android':
      return Platform.constants.Model;
    default:
      return undefined;
  }
}
