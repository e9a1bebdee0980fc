import type { Device } from '@shooting/sync/protocol/accounts';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ErrorView, LoadingView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useDevices } from '@/features/auth/hooks/use-devices';
import { useFormat } from '@/lib/format/use-format';

interface RowProps {
  device: Device;
  onSignOut: (id: string, name: string) => void;
}

function DeviceRow({ device, onSignOut }: RowProps) {
  const { t } = useTranslation('auth');
  const format = useFormat();
  const { id, isCurrent, signedInAt, lastActiveAt } = device;
  const name = device.name ?? t('devices.unnamed');

  return (
    <ListRow
      icon={MonitorSmartphone}
      title={name}
      detail={[
        signedInAt && t('devices.since', { when: format.dateTime(signedInAt) })
      ]}
      trailing={
        !isCurrent && (
          <IconButton
            icon={LogOut}
            tone="danger"
            label={t('devices.signOutNamed', { name })}
            onPress={() => onSignOut(id, name)}
          />
        )
      }
    >
      {isCurrent ? (
        <Badge label={t('devices.current')} />
      ) : (
        <Text variant="small" tone="muted">
          {t('devices.lastActive', { when: format.dateTime(lastActiveAt) })}
        </Text>
      )}
    </ListRow>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('auth');
  const { devices, isError, retry, signDeviceOut } = useDevices();

  if (!devices) {
    return (
      <Screen>
        {isError ? (
          <ErrorView
            title={t('devices.failed')}
            message={t('failure.unreachable')}
            onRetry={retry}
          />
        ) : (
          <LoadingView />
        )}
      </Screen>
    );
  }

  return (
    <Screen className="gap-4">
      <Text tone="soft">
        {t(devices.length > 1 ? 'devices.intro' : 'devices.onlyThis')}
      </Text>
      <RowGroup>
        {devices.map(device => (
          <DeviceRow
            key={device.id}
            device={device}
            onSignOut={signDeviceOut}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
