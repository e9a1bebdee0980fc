import { CaptureSection } from '@/features/scan/components/capture-section';
import { ReviewSection } from '@/features/scan/components/review-section';
import { useScanSession } from '@/features/scan/hooks/use-scan-session';

export function ScanScreen() {
  const session = useScanSession();
  const { isCapturing, cards, place, face } = session;
  const card = cards[place];

  return !isCapturing && card && face ? (
    <ReviewSection session={session} card={card} face={face} />
  ) : (
    <CaptureSection session={session} />
  );
}
