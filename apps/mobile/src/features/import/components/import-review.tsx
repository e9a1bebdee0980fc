import type { ImportResult } from '@shooting/files/import/save-import';
import { useTranslation } from 'react-i18next';
import { FormFooter } from '@/components/ui/form-footer';
import { Screen } from '@/components/ui/screen';
import { LoadingView } from '@/components/ui/states';
import { WorkProgress } from '@/components/ui/work-progress';
import { CardPicker } from '@/features/import/components/card-picker';
import { CardsSection } from '@/features/import/components/cards-section';
import { ExportSection } from '@/features/import/components/export-section';
import { RefusalNotices } from '@/features/import/components/refusal-notices';
import {
  DisciplineQuestions,
  LicenceQuestions,
  PermitQuestions
} from '@/features/import/components/sheet-questions';
import { SheetSection } from '@/features/import/components/sheet-section';
import { useImportReview } from '@/features/import/hooks/use-import-review';
import type { ImportBatch } from '@/features/import/import.types';

interface Props {
  batch: ImportBatch;
  onSaved: (result: ImportResult) => void;
  onCancel: () => void;
}

/** Shows what the files hold, asks for what they leave open, and imports it. */
export function ImportReview({ batch, onSaved, onCancel }: Props) {
  const { t } = useTranslation('imports');
  const review = useImportReview(batch, onSaved);
  const { cards, sheets, attention, progress } = review;

  if (review.isPicking) {
    return (
      <CardPicker
        batch={batch}
        picks={cards}
        onContinue={() => review.setIsPicking(false)}
        onCancel={onCancel}
      />
    );
  }

  // The preview would draw again after every batch that is written.
  if (progress !== null) {
    return (
      <Screen
        footer={
          <WorkProgress
            label={t('review.importing')}
            share={progress}
            onCancel={review.cancel}
          />
        }
      >
        <LoadingView />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <FormFooter
          saveLabel={t('review.confirm')}
          busy={review.busy}
          onCancel={onCancel}
          onSave={review.confirm}
        />
      }
    >
      {!cards.needsPicking && <RefusalNotices refusals={batch.refusals} />}
      {batch.exports.map((listed, at) => (
        <ExportSection
          key={at}
          listed={listed}
          restoresDeleted={review.restoresDeleted}
        />
      ))}
      {batch.cards.length > 0 && (
        <CardsSection
          picks={cards}
          attention={attention}
          onRepick={
            batch.cards.length > 1 ? () => review.setIsPicking(true) : undefined
          }
        />
      )}
      <DisciplineQuestions
        previews={sheets}
        areGuessed={false}
        attention={attention}
      />
      <LicenceQuestions licences={review.licences} attention={attention} />
      <PermitQuestions licences={review.licences} attention={attention} />
      {sheets.sheets.map((sheet, at) => (
        <SheetSection key={at} {...{ sheet, at }} previews={sheets} />
      ))}
      <DisciplineQuestions previews={sheets} areGuessed attention={attention} />
    </Screen>
  );
}
