import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useCanvasRef } from '@shopify/react-native-skia';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useAttempt } from '@/lib/actions';
import { shareFile } from '@/platform/sharing';
import { loadSkia } from '@/platform/skia';
import { captureView } from '@/platform/view-picture';

const nextFrame = () => new Promise(requestAnimationFrame);

export function useShareTarget({ disciplineCode, day }: SessionSummary) {
  const { t } = useTranslation('sessions');
  const viewRef = useRef<View>(null);
  const canvasRef = useCanvasRef();
  const { run, busy } = useAttempt();

  const share = () =>
    run(async () => {
      await loadSkia();
      // Lets the view draw once without its buttons.
      await nextFrame();
      await nextFrame();

      const view = viewRef.current;
      const canvas = canvasRef.current;

      if (view && canvas) {
        await shareFile({
          name: `${disciplineCode ?? 'session'}-${day}.png`,
          mimeType: 'image/png',
          content: await captureView({ view, canvas })
        });
      }
    }, t('detail.shareFailed'));

  return { viewRef, canvasRef, share, isSharing: busy };
}
