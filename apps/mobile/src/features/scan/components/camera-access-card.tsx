import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyView, LoadingView } from '@/components/ui/states';
import type { useCameraAccess } from '@/features/scan/hooks/use-camera-access';

export function CameraAccessCard({
  access
}: {
  access: ReturnType<typeof useCameraAccess>;
}) {
  const { t } = useTranslation('scan');
  const { isKnown, isDenied, canAsk, ask, openSettings } = access;

  if (!isKnown) {
    return <LoadingView />;
  }

  return (
    <EmptyView
      framed
      icon={isDenied ? CameraOff : Camera}
      title={t(isDenied ? 'access.denied' : 'access.needed')}
      message={t(
        isDenied && !openSettings ? 'access.reasonInBrowser' : 'access.reason'
      )}
      action={canAsk ? { label: t('access.allow'), onPress: ask } : undefined}
    >
      {isDenied && openSettings && (
        <Button
          variant={canAsk ? 'secondary' : 'primary'}
          label={t('access.settings')}
          onPress={openSettings}
        />
      )}
    </EmptyView>
  );
}
