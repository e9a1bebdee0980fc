import type { Paper } from '@shooting/domain/gear/gear-records';
import FileText from 'lucide-react-native/icons/file-text';
import { ExpiryRow } from '@/features/gear/components/expiry-row';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function DocumentRow({ document }: { document: Paper }) {
  const { firearmName } = useGearText();
  const navigation = useAppNavigation();
  const { id, name, number, firearmId, expiryDate, isArchived } = document;

  return (
    <ExpiryRow
      icon={FileText}
      title={name}
      facts={[number, firearmId && firearmName(firearmId)]}
      expiryDate={expiryDate}
      isArchived={isArchived}
      onPress={() => navigation.navigate('DocumentForm', { id })}
    />
  );
}
