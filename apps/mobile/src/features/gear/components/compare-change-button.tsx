import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** Takes the id of a service or a sight change. */
export function CompareChangeButton({ id }: { id: string }) {
  const { t } = useTranslation('gear');
  const navigation = useAppNavigation();

  return (
    <Button
      variant="secondary"
      icon={Scale}
      label={t('compare.aroundChange')}
      onPress={() => navigation.navigate('Compare', { by: 'change', id })}
    />
  );
}
