import type { Face } from '@shooting/domain/disciplines/faces';
import type { ScannedTarget } from '@shooting/scan/scan-picture';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scanPhoto, type ScanOutcome } from '@/features/scan/scan.service';
import { useAttempt } from '@/lib/actions';
import { haptic } from '@/platform/haptics';
import type { Photo } from '@/platform/photos';

/** Gets a photo and scans it. Leaving the screen cancels the scan. */
export function useCapture(
  face: Face | null,
  gaugeMm: number,
  onFound: (target: ScannedTarget) => void
) {
  const { t } = useTranslation('scan');
  const { run, busy } = useAttempt();
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [refused, setRefused] = useState<{
    face: Face;
    outcome: ScanOutcome;
  }>();

  useEffect(() => () => running.current?.abort(), []);

  async function read(face: Face, source: () => Promise<Photo | null>) {
    const { signal } = (running.current = new AbortController());
    setRefused(undefined);
    const photo = await source();

    if (!photo || signal.aborted) {
      return;
    }

    setProgress(0);
    const outcome = await scanPhoto(photo, {
      face,
      gaugeMm,
      signal,
      onProgress: setProgress
    }).finally(() => setProgress(null));

    if (outcome?.refusal) {
      haptic('warning');
      setRefused({ face, outcome });
    } else if (outcome) {
      haptic('light');
      onFound(outcome.target);
    }
  }

  return {
    busy,
    /** Null unless a photo is being analysed. */
    progress,
    refused: refused?.face === face ? refused.outcome : undefined,
    cancel: () => running.current?.abort(),

    scan(source: () => Promise<Photo | null>) {
      if (face) {
        void run(() => read(face, source), t('capture.failed'));
      }
    }
  };
}
