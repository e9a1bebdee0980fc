import { LIMITS } from '@shooting/domain/limits';
import type { CameraView } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Target from 'lucide-react-native/icons/target';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { WorkProgress } from '@/components/ui/work-progress';
import { CameraAccessCard } from '@/features/scan/components/camera-access-card';
import { FaceFields } from '@/features/scan/components/face-fields';
import { OtherFaceNotice } from '@/features/scan/components/other-face-notice';
import { Viewfinder } from '@/features/scan/components/viewfinder';
import { useCameraAccess } from '@/features/scan/hooks/use-camera-access';
import { useCapture } from '@/features/scan/hooks/use-capture';
import type { ScanSession } from '@/features/scan/hooks/use-scan-session';
import { pickPhoto, takePhoto } from '@/platform/photos';

export function CaptureSection({ session }: { session: ScanSession }) {
  const { t } = useTranslation('scan');
  const { face } = session;
  const access = useCameraAccess();
  const { busy, progress, refusal, markByHand, question, scan, cancel } =
    useCapture(session);
  const camera = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<
    'starting' | 'ready' | 'failed'
  >('starting');
  const isLive = access.isGranted && cameraState !== 'failed';

  const buttons = (
    <SideBySide>
      <Button
        variant="secondary"
        icon={Images}
        label={t('capture.pick')}
        disabled={busy}
        onPress={() => scan(pickPhoto)}
      />
      {isLive && (
        <Button
          icon={Camera}
          label={t('capture.take')}
          disabled={busy || cameraState !== 'ready'}
          onPress={() =>
            scan(async () => camera.current && takePhoto(camera.current))
          }
        />
      )}
    </SideBySide>
  );

  const footer = (
    <>
      {question && <OtherFaceNotice session={session} {...question} />}
      {refusal && (
        <Notice
          role="alert"
          tone="warning"
          title={t(`refusal.${refusal}.title`)}
          message={t(`refusal.${refusal}.advice`, {
            limit: LIMITS.photoPixels / 1e6
          })}
          actions={
            markByHand
              ? [{ label: t('capture.byHand'), onPress: markByHand }]
              : []
          }
        />
      )}
      {progress === null ? (
        buttons
      ) : (
        <WorkProgress
          label={t('capture.working')}
          share={progress}
          onCancel={cancel}
        />
      )}
    </>
  );

  function preview() {
    if (!face) {
      return (
        <EmptyView
          framed
          icon={Target}
          title={t('unknownFace.title')}
          message={t('unknownFace.advice')}
        />
      );
    }

    if (!access.isGranted) {
      return <CameraAccessCard access={access} />;
    }

    return isLive ? (
      <View className="gap-3">
        <Viewfinder
          ref={camera}
          face={face}
          onReady={() =>
            setCameraState(state => (state === 'failed' ? state : 'ready'))
          }
          onError={() => setCameraState('failed')}
        />
        <Text variant="small" tone="muted" className="text-center">
          {t(session.discipline.isByCard ? 'capture.hintBull' : 'capture.hint')}
        </Text>
      </View>
    ) : (
      <EmptyView
        framed
        icon={CameraOff}
        title={t('capture.noCamera')}
        message={t('capture.noCameraAdvice')}
        action={{
          label: t('action.retry'),
          onPress: () => setCameraState('starting')
        }}
      />
    );
  }

  return (
    <Screen className="gap-4 py-4" footer={face && footer}>
      <FaceFields session={session} locked={busy} />
      {preview()}
    </Screen>
  );
}
