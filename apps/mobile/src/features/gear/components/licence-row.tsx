import type { Licence } from '@shooting/domain/gear/gear-records';
import IdCard from 'lucide-react-native/icons/id-card';
import { ExpiryRow } from '@/features/gear/components/expiry-row';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function LicenceRow({
  licence,
  alarm
}: {
  licence: Licence;
  alarm?: string;
}) {
  const { fullName } = useLicenceText();
  const navigation = useAppNavigation();

  return (
    <ExpiryRow
      icon={IdCard}
      title={fullName(licence)}
      expiryDate={licence.expiryDate}
      alarm={alarm}
      onPress={() => navigation.navigate('LicenceDetail', { id: licence.id })}
    />
  );
}
