import type { ScoreboardSync } from '@shooting/sync/protocol/scoreboard';
import { useTranslation } from 'react-i18next';
import { showSnack } from '@/components/ui/snackbar.store';
import { useScoreboardLink } from '@/features/scoreboard/hooks/use-scoreboard-link';
import {
  describeChanges,
  describeFailure
} from '@/features/scoreboard/scoreboard.utils';
import { useSync } from '@/store/use-sync';

export function useScoreboardSync() {
  const { t } = useTranslation('scoreboard');
  const { ask } = useScoreboardLink();
  const { syncRecords } = useSync();

  function report(result: ScoreboardSync): void {
    const changes = describeChanges(result);

    if (result.problem) {
      showSnack({
        tone: 'warning',
        message: t(`problem.${result.problem}.title`)
      });
    } else if (result.more) {
      showSnack({ message: t('result.more') });
    } else if (result.status === 'linked') {
      showSnack({
        tone: 'success',
        message: changes
          ? t('result.changes', { changes })
          : t('result.nothing')
      });
    }
  }

  /** Uploads first, since an import takes its gear and time zone from the account. */
  async function exchange(full: boolean): Promise<ScoreboardSync> {
    await syncRecords();

    const result = await ask({ full });

    await syncRecords();

    return result;
  }

  return {
    /** For a sync that already has an upload before it and a download after. */
    askAndReport: () => ask({ full: false }).then(report),
    syncQuietly: () => void exchange(false).catch(() => undefined),
    syncAndReport: (full = false) =>
      exchange(full).then(report, (error: unknown) =>
        showSnack({ tone: 'warning', message: describeFailure(error) })
      )
  };
}
