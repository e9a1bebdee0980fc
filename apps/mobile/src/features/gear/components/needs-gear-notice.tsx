import { Notice } from '@/components/ui/notice';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function NeedsGearNotice() {
  const { t, book, counted } = useGearText();
  const navigation = useAppNavigation();
  const { sessionsNeedingGear } = book.usage;

  return sessionsNeedingGear === 0 ? null : (
    <Notice
      message={t('assign.needed', counted(sessionsNeedingGear))}
      actions={[
        {
          label: t('assign.title'),
          onPress: () => navigation.navigate('AssignGear')
        }
      ]}
    />
  );
}
