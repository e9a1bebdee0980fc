import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { showSnack } from '@/components/ui/snackbar.store';
import { useScoreboardLink } from '@/features/scoreboard/hooks/use-scoreboard-link';
import { removeLink } from '@/features/scoreboard/link.repository';
import { describeFailure } from '@/features/scoreboard/scoreboard.utils';
import { useApi } from '@/store/use-account';

export function useUnlink(): () => Promise<void> {
  const { t } = useTranslation('scoreboard');
  const api = useApi();
  const { replace } = useScoreboardLink();

  return async () => {
    const isSure = await askToConfirm({
      title: t('unlink.title'),
      message: t('unlink.message'),
      confirmLabel: t('unlink.action'),
      destructive: true
    });

    if (isSure) {
      await removeLink(api).then(replace, (error: unknown) =>
        showSnack({ tone: 'danger', message: describeFailure(error) })
      );
    }
  };
}
