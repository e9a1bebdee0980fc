import type { DecimalMark } from '@shooting/domain/export/csv';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import {
  exportFile,
  type ExportKind
} from '@/features/settings/export.service';
import { useAttempt } from '@/lib/actions';
import { useFormat } from '@/lib/format/use-format';
import { useSlicedWork } from '@/lib/use-sliced-work';
import { shareFile } from '@/platform/sharing';
import { useAccount } from '@/store/use-account';
import { useSyncState } from '@/store/use-sync';

export function useExport() {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const format = useFormat();
  const isComplete = useSyncState(state => state.isRestored);
  const [decimalMark, setDecimalMark] = useState<DecimalMark>(
    format.decimalMark
  );
  const [chosen, setChosen] = useState<ExportKind>();
  const { progress, track, cancel } = useSlicedWork();
  const { run, busy } = useAttempt();

  const write = (kind: ExportKind) =>
    run(() => {
      setChosen(kind);

      return track(({ signal, onProgress }) =>
        shareFile({
          ...exportFile(account, kind, { decimalMark, isComplete }, onProgress),
          signal
        })
      );
    });

  async function start(kind: ExportKind) {
    if (
      isComplete ||
      (await askToConfirm({
        title: t('export.partial.question'),
        message: t('export.incomplete'),
        confirmLabel: t('export.partial.confirm')
      }))
    ) {
      await write(kind);
    }
  }

  return {
    decimalMark,
    setDecimalMark,
    isComplete,
    running: busy ? chosen : undefined,
    shareDone: progress ?? 0,
    start,
    cancel
  };
}
