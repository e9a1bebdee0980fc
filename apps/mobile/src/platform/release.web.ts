import { once } from 'es-toolkit/function';
import { reloadHolds } from '@/lib/reload-holds';

export const SCOPE = `${process.env.EXPO_BASE_URL ?? ''}/`;

/** The app's scripts in a page. Their names change with each release. */
export function listScripts(page = document): string[] {
  return Array.from(
    page.querySelectorAll(`script[src^="${SCOPE}_expo/"]`),
    script => script.getAttribute('src') ?? ''
  );
}

export const reloadWhenFree = once(() => {
  // A moment later, since one hold often ends just as the next begins.
  const check = () =>
    setTimeout(() => reloadHolds.getState() === 0 && location.reload());

  reloadHolds.subscribe(check);
  check();
});

/** An upgraded server lacks this release's files, so with no offline copy a retry would fail for good. */
export async function reloadIfReplaced(): Promise<void> {
  const response = await fetch(SCOPE, { cache: 'no-cache' });
  const page = new DOMParser().parseFromString(
    await response.text(),
    'text/html'
  );
  const running = listScripts();

  if (listScripts(page).some(src => !running.includes(src))) {
    reloadWhenFree();
  }
}
