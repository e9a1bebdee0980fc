import { useEffect, useState } from 'react';
import { installation } from '@/platform/installation';
import { useOutbox } from '@/store/use-sync';

/** Work that uploads straight away is worth no warning. */
const UPLOAD_GRACE_MS = 3000;

export function useHasUnsentWork(): boolean {
  return useOutbox().unsent.length > 0;
}

/** True while work waits in a browser that refuses persistent storage. */
export function useIsWorkAtRisk(): boolean {
  const hasUnsentWork = useHasUnsentWork();
  const [isRefused, setIsRefused] = useState(false);

  useEffect(() => {
    if (!hasUnsentWork) {
      return;
    }

    const timer = setTimeout(() => {
      installation
        .persistStorage()
        .then(isGranted => setIsRefused(!isGranted), console.warn);
    }, UPLOAD_GRACE_MS);

    return () => {
      clearTimeout(timer);
      setIsRefused(false);
    };
  }, [hasUnsentWork]);

  return hasUnsentWork && isRefused;
}
