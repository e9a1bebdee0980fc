import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { LoadingView } from '@/components/ui/states';
import { describeFailure } from '@/features/scoreboard/scoreboard.utils';

export function PickerWait({
  error,
  onRetry
}: {
  error: Error | null;
  onRetry: () => void;
}) {
  const { t } = useTranslation();

  return error ? (
    <Notice
      tone="warning"
      message={describeFailure(error)}
      actions={[{ label: t('action.retry'), onPress: onRetry }]}
    />
  ) : (
    <LoadingView />
  );
}
