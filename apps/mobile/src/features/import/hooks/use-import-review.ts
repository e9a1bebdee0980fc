import { mapInSteps, type Steps } from '@shooting/domain/steps';
import { FileError } from '@shooting/files/file-error';
import { addAccount } from '@shooting/files/import/add-account';
import { addCards } from '@shooting/files/import/add-cards';
import type { ImportDraft } from '@shooting/files/import/import-draft';
import {
  saveImport,
  type ImportResult
} from '@shooting/files/import/save-import';
import { addSheetRows, type SheetRow } from '@shooting/files/import/sheet-rows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { useCardPicks } from '@/features/import/hooks/use-card-picks';
import { useStepBack } from '@/features/import/hooks/use-import-screen';
import { usePurchaseLicences } from '@/features/import/hooks/use-purchase-licences';
import { useSheetPreviews } from '@/features/import/hooks/use-sheet-previews';
import { describeRefusal } from '@/features/import/import-words.utils';
import {
  rememberDisciplines,
  rememberOwner,
  startDraft
} from '@/features/import/import.repository';
import type { ImportBatch } from '@/features/import/import.types';
import {
  createStage,
  ignoreCancel,
  type Slicing
} from '@/features/import/sliced-work.utils';
import { ExplainedError, useAttempt } from '@/lib/actions';
import { useSlicedWork } from '@/lib/use-sliced-work';
import { useAccount } from '@/store/use-account';

const SHARE_WHEN_PLANNED = 0.3;

function explain(error: unknown): undefined {
  return ignoreCancel(
    error instanceof FileError
      ? new ExplainedError(describeRefusal(error.problem))
      : error
  );
}

export function useImportReview(
  batch: ImportBatch,
  onSaved: (result: ImportResult) => void
) {
  const { t } = useTranslation('imports');
  const account = useAccount();
  const { run, busy } = useAttempt();
  const { progress, track, cancel } = useSlicedWork();
  const cards = useCardPicks(batch.cards);
  const sheets = useSheetPreviews(batch.sheets);
  const isAdded = (at: number, row: SheetRow) =>
    sheets.isTicked(at, row) && !sheets.isCorrecting(at, row);
  const licences = usePurchaseLicences(
    sheets.previews.flatMap(({ purchases }, at) =>
      purchases
        .filter(row => row.presence !== 'known' && isAdded(at, row))
        .map(({ item }) => item)
    )
  );
  const [isPicking, setIsPicking] = useState(
    cards.needsPicking && (!cards.isRecognised || batch.refusals.length > 0)
  );
  const [restoresDeleted, setRestoresDeleted] = useState(false);
  const [attention, setAttention] = useState(0);
  const isComplete =
    cards.picked.every(({ discipline, day }) => discipline && day) &&
    sheets.questions.every(({ code }) => code !== undefined) &&
    licences.questions.every(({ licenceId }) => licenceId !== undefined) &&
    licences.permitQuestions.every(({ chargedTo }) => chargedTo !== undefined);

  useStepBack(
    cards.needsPicking && !isPicking && !busy
      ? () => setIsPicking(true)
      : undefined
  );

  /** An export comes first, because the other files may add to what it restores. */
  function* plan(draft: ImportDraft): Steps<void> {
    for (const { records } of batch.exports) {
      yield* addAccount(draft, records, restoresDeleted);
    }

    yield* addCards(
      draft,
      (yield* mapInSteps(cards.picked, [0, 0], cards.toPick)).flat()
    );
    yield* addSheetRows(draft, sheets.previews, {
      isAdded,
      findCorrection: (at, row) =>
        sheets.isCorrecting(at, row) ? sheets.findCorrection(row) : undefined,
      findCharge: licences.findCharge
    });
  }

  async function save(slicing: Slicing) {
    const draft = startDraft(account);

    await createStage(slicing, 0, SHARE_WHEN_PLANNED).run(plan(draft));
    onSaved(await saveImport(draft, createStage(slicing, SHARE_WHEN_PLANNED)));
    await rememberOwner(
      account,
      cards.picked.map(({ card }) => card)
    );
    await rememberDisciplines(account, [
      ...cards.picked.flatMap(
        ({ card: { exerciseName, disciplineCode }, discipline }) =>
          exerciseName && discipline && (!disciplineCode || discipline.name)
            ? [[exerciseName, discipline.code] as const]
            : []
      ),
      ...sheets.questions
        .filter(sheets.isAnswered)
        .flatMap(({ name, code }) =>
          name && code ? [[name, code] as const] : []
        )
    ]);
  }

  /** Were they corrections after all, they would count twice. */
  async function askAboutChangedRows(): Promise<boolean> {
    const count = sheets.previews.flatMap(({ sessions, purchases }, at) =>
      [...sessions, ...purchases].filter(
        row =>
          row.presence === 'new' &&
          sheets.findCorrection(row) &&
          isAdded(at, row)
      )
    ).length;

    return (
      count === 0 ||
      askToConfirm({
        title: t('correction.addQuestion', { count }),
        message: t('correction.addConsequence'),
        confirmLabel: t('correction.add')
      })
    );
  }

  async function confirm() {
    if (!isComplete) {
      setAttention(attention + 1);
    } else if (await askAboutChangedRows()) {
      await run(() => track(save).catch(explain), t('failure.save'));
    }
  }

  return {
    cards,
    sheets,
    licences,
    isPicking,
    setIsPicking,
    restoresDeleted: { value: restoresDeleted, onChange: setRestoresDeleted },
    attention,
    busy: busy || sheets.isReading,
    progress,
    cancel,
    confirm
  };
}
