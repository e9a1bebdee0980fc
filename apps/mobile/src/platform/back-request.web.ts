import { useEffect, useEffectEvent } from 'react';

const handlers: (() => void)[] = [];

document.addEventListener('keyup', event => {
  if (event.key === 'Escape') {
    handlers.at(-1)?.();
  }
});

/** Takes the Escape key while mounted; the latest caller wins. */
export function useBackRequest(onRequest: () => void): void {
  const request = useEffectEvent(onRequest);

  useEffect(() => {
    const handler = () => request();
    handlers.push(handler);

    return () => {
      handlers.splice(handlers.indexOf(handler), 1);
    };
  }, []);
}
