import type { FaceCode } from '@shooting/domain/disciplines/faces';
import { findOtherFace, type OtherFace } from '@shooting/scan/other-face';
import type { ScannedTarget } from '@shooting/scan/scan-picture';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  CardSetup,
  ScanSession
} from '@/features/scan/hooks/use-scan-session';
import { scanPhoto, type ScanOutcome } from '@/features/scan/scan.service';
import { useAttempt } from '@/lib/actions';
import { useSlicedWork } from '@/lib/use-sliced-work';
import { haptic } from '@/platform/haptics';
import type { Photo } from '@/platform/photos';
import { useCatalogue } from '@/store/catalogue';

/** A scan that waits for the user. The photo is kept only while it may be read again as another face. */
interface Stop {
  setup: CardSetup;
  refused?: ScanOutcome;
  question?: { other: OtherFace; photo: Photo; target: ScannedTarget };
}

/** Gets a photo and scans it. Leaving the screen cancels the scan. */
export function useCapture(session: ScanSession) {
  const { t } = useTranslation('scan');
  const catalogue = useCatalogue();
  const { run, busy } = useAttempt();
  const { progress, track, cancel } = useSlicedWork();
  const [last, setLast] = useState<{ choice: string; stop?: Stop }>();
  const { discipline, stage, face, shotCount } = session;
  // A stop lasts while the fields stay as they are, whichever face the photo was read as.
  const choice = `${discipline.code}:${stage}`;
  const setStop = (stop?: Stop) => setLast({ choice, stop });
  const stop = last?.choice === choice ? last.stop : undefined;
  const question = stop?.question;

  async function read(
    setup: CardSetup,
    source: () => Promise<Photo | null>,
    ruledOut: FaceCode | undefined
  ) {
    const options = {
      face: setup.face,
      gaugeMm: setup.discipline.gaugeMm,
      shotCount: setup.shotCount
    };

    setStop(undefined);

    const scanned = await track(async slicing => {
      const photo = await source();

      if (!photo || slicing.signal.aborted) {
        return null;
      }

      slicing.onProgress(0);

      return {
        photo,
        outcome: await scanPhoto(photo, { ...options, ...slicing })
      };
    });

    if (!scanned?.outcome) {
      return;
    }

    const { photo, outcome } = scanned;
    const { target } = outcome;
    const other =
      target && findOtherFace(options, target.roundHoleMm, catalogue.all);

    if (other && other.face.code !== ruledOut) {
      haptic('warning');
      setStop({ setup, question: { other, photo, target } });
    } else if (outcome.refusal) {
      haptic('warning');
      setStop({ setup, refused: outcome });
    } else {
      haptic('light');
      session.accept(outcome.target, setup, ruledOut);
    }
  }

  const start = (...request: Parameters<typeof read>) =>
    void run(() => read(...request), t('capture.failed'));
  const emptyCard = stop?.refused?.target;

  return {
    busy,
    /** Null unless a photo is being analysed. */
    progress,
    refusal: stop?.refused?.refusal,
    markByHand:
      emptyCard &&
      (() => session.accept(emptyCard, { ...stop.setup, shotCount })),
    question: question && {
      other: question.other,
      onKeep: () =>
        shotCount === stop.setup.shotCount
          ? session.accept(
              question.target,
              stop.setup,
              question.other.face.code
            )
          : start(
              { ...stop.setup, shotCount },
              async () => question.photo,
              question.other.face.code
            ),
      onSwitch: () =>
        start(
          { ...question.other, shotCount },
          async () => question.photo,
          face?.code
        )
    },
    cancel,

    scan(source: () => Promise<Photo | null>) {
      if (face) {
        start(
          { discipline, stage, face, shotCount },
          source,
          session.draft?.ruledOutFace
        );
      }
    }
  };
}
