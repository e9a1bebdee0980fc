import { usePreventRemove } from '@react-navigation/native';
import type { ImportResult } from '@shooting/files/import/save-import';
import { useState } from 'react';
import type { ImportBatch } from '@/features/import/import.types';
import { readFiles } from '@/features/import/read-files.service';
import { ignoreCancel } from '@/features/import/sliced-work.utils';
import { useAttempt } from '@/lib/actions';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useSlicedWork } from '@/lib/use-sliced-work';
import { withPickedFiles } from '@/platform/file-picker';
import { useAccount } from '@/store/use-account';

/** Going back returns to the step before, so that the files need not be chosen again. */
export function useStepBack(goBack: (() => void) | undefined): void {
  const navigation = useAppNavigation();

  usePreventRemove(goBack !== undefined, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      goBack?.();
    } else {
      navigation.dispatch(action);
    }
  });
}

export function useImportScreen() {
  const account = useAccount();
  const { run, busy } = useAttempt();
  const { progress, track, cancel } = useSlicedWork();
  const [batch, setBatch] = useState<ImportBatch>();
  const [result, setResult] = useState<ImportResult>();
  const hasContents =
    batch &&
    batch.cards.length + batch.sheets.length + batch.exports.length > 0;

  return {
    batch: hasContents ? batch : undefined,
    refusals: batch?.refusals ?? [],
    result,
    busy,
    progress,
    cancel,
    choose: () =>
      run(async () =>
        setBatch(
          await track(slicing =>
            withPickedFiles(files => readFiles(account, files, slicing))
          ).catch(ignoreCancel)
        )
      ),
    /** Without a result, back to the start. */
    finish(saved?: ImportResult) {
      setBatch(undefined);
      setResult(saved);
    }
  };
}
