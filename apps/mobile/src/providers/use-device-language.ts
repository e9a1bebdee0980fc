import { useEffect, useState } from 'react';
import type { Preferences } from '@/lib/preferences.store';
import { secrets } from '@/platform/secrets';
import { useAccountStore } from '@/store/account.store';

type Language = Preferences['language'];

// No secret, but this is the one store that belongs to the device and not to a user.
const NAME = 'language';

/** The account's language or, while nobody is signed in, the one last chosen on this device. */
export function useDeviceLanguage(accountLanguage: Language): Language {
  const isSignedIn = useAccountStore(state => Boolean(state.account));
  const [last, setLast] = useState<Language>();

  if (isSignedIn && last !== accountLanguage) {
    setLast(accountLanguage);
  }

  useEffect(() => {
    if (last) {
      secrets.write(NAME, last).catch(console.warn);
    } else {
      secrets
        .read(NAME)
        .then(
          kept =>
            (kept === 'en' || kept === 'es') && setLast(known => known ?? kept),
          console.warn
        );
    }
  }, [last]);

  return last ?? accountLanguage;
}
