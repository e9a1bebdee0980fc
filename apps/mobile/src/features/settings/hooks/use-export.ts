import type { DecimalMark } from '@shooting/domain/export/csv';
import { useEffect, useRef, useState } from 'react';
import {
  exportFile,
  type ExportKind
} from '@/features/settings/export.service';
import { useAttempt } from '@/lib/actions';
import { useFormat } from '@/lib/format/use-format';
import { shareFile } from '@/platform/sharing';
import { useAccount } from '@/store/use-account';
import { useSyncState } from '@/store/use-sync';

export function useExport() {
  const account = useAccount();
  const format = useFormat();
  const isComplete = useSyncState(state => state.isRestored);
  const [decimalMark, setDecimalMark] = useState<DecimalMark>(
    format.decimalMark
  );
  const [chosen, setChosen] = useState<ExportKind>();
  const [percent, setPercent] = useState(0);
  const running = useRef<AbortController>(null);
  const { run, busy } = useAttempt();

  // A share sheet must not open over another screen, or for the next user.
  useEffect(() => () => running.current?.abort(), []);

  const start = (kind: ExportKind) =>
    run(() => {
      running.current = new AbortController();
      setChosen(kind);
      setPercent(0);

      return shareFile({
        ...exportFile(account, kind, decimalMark, share =>
          setPercent(Math.floor(share * 100))
        ),
        signal: running.current.signal
      });
    });

  return {
    decimalMark,
    setDecimalMark,
    isComplete,
    running: busy ? chosen : undefined,
    shareDone: percent / 100,
    start,
    cancel: () => running.current?.abort()
  };
}
