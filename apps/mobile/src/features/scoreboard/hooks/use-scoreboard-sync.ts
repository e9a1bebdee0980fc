import { showSnack } from '@/components/ui/snackbar.store';
import { useScoreboardLinks } from '@/features/scoreboard/hooks/use-scoreboard-links';
import {
  describeFailure,
  describeOutcomes,
  isActive
} from '@/features/scoreboard/scoreboard.utils';
import { useSync } from '@/store/use-sync';

export function useScoreboardSync() {
  const { links, ask, refresh } = useScoreboardLinks();
  const { syncRecords } = useSync();

  /** Each provider is asked by itself, so that a slow one holds back no other's sessions. */
  const askEach = async (only?: string, full = false) =>
    Promise.all(
      // A link may have been made on another device since.
      ((only ? links : await refresh()) ?? [])
        .filter(link => (only ? link.provider === only : isActive(link)))
        .map(async ({ provider, providerName }) => {
          const outcome = await ask({ provider, full });

          await syncRecords();

          return { ...outcome, providerName };
        })
    );

  function report(outcomes: Awaited<ReturnType<typeof askEach>>): void {
    const snack = describeOutcomes(outcomes);

    if (snack) {
      showSnack(snack);
    }
  }

  /** Uploads first, since an import takes its gear and time zone from the account. */
  const exchange = (only: string, full?: boolean) =>
    syncRecords().then(() => askEach(only, full));

  return {
    /** For a sync that already has an upload before it. */
    askAndReport: () => askEach().then(report),
    syncQuietly: (provider: string) =>
      void exchange(provider).catch(() => undefined),
    syncAndReport: (provider: string, full?: boolean) =>
      exchange(provider, full).then(report, (error: unknown) =>
        showSnack({ tone: 'warning', message: describeFailure(error) })
      )
  };
}
