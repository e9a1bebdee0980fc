import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { WorkProgress } from '@/components/ui/work-progress';
import { FormatsSection } from '@/features/import/components/formats-section';
import { ImportOutcome } from '@/features/import/components/import-outcome';
import { ImportReview } from '@/features/import/components/import-review';
import { PastImportsSection } from '@/features/import/components/past-imports-section';
import { RefusalNotices } from '@/features/import/components/refusal-notices';
import { useImportScreen } from '@/features/import/hooks/use-import-screen';

export function ImportScreen() {
  const { t } = useTranslation('imports');
  const { batch, refusals, result, busy, progress, cancel, choose, finish } =
    useImportScreen();

  if (result) {
    return <ImportOutcome result={result} onRestart={() => finish()} />;
  }

  if (batch) {
    return (
      <ImportReview batch={batch} onSaved={finish} onCancel={() => finish()} />
    );
  }

  return (
    <Screen
      footer={
        progress === null ? (
          <Button
            icon={FileUp}
            label={t('start.choose')}
            busy={busy}
            onPress={choose}
          />
        ) : (
          <WorkProgress
            label={t('start.reading')}
            share={progress}
            onCancel={cancel}
          />
        )
      }
    >
      {progress === null && <RefusalNotices refusals={refusals} />}
      <FormatsSection />
      <PastImportsSection />
    </Screen>
  );
}
