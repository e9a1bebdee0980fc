import type { Face } from '@shooting/domain/disciplines/faces';
import type { ScannedTarget } from '@shooting/scan/scan-picture';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scanPhoto, type ScanOutcome } from '@/features/scan/scan.service';
import { useAttempt } from '@/lib/actions';
import { useSlicedWork } from '@/lib/use-sliced-work';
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
  const { progress, track, cancel } = useSlicedWork();
  const [refused, setRefused] = useState<{
    face: Face;
    outcome: ScanOutcome;
  }>();

  async function read(face: Face, source: () => Promise<Photo | null>) {
    setRefused(undefined);

    const outcome = await track(async slicing => {
      const photo = await source();

      if (!photo || slicing.signal.aborted) {
        return null;
      }

      slicing.onProgress(0);

      return scanPhoto(photo, { face, gaugeMm, ...slicing });
    });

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
    cancel,

    scan(source: () => Promise<Photo | null>) {
      if (face) {
        void run(() => read(face, source), t('capture.failed'));
      }
    }
  };
}
