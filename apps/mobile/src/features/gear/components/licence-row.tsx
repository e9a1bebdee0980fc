import type { Licence } from '@shooting/domain/gear/gear-records';
import IdCard from 'lucide-react-native/icons/id-card';
import { BadgeRow } from '@/components/ui/badge-row';
import { ListRow } from '@/components/ui/list-row';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function LicenceRow({
  licence,
  isOverLimit = false
}: {
  licence: Licence;
  isOverLimit?: boolean;
}) {
  const { t, fullName, expiry } = useLicenceText();
  const navigation = useAppNavigation();
  const { state, badge, date } = expiry(licence);

  return (
    <ListRow
      icon={IdCard}
      iconTone={state === 'valid' ? 'neutral' : badge.tone}
      title={fullName(licence)}
      detail={date}
      onPress={() => navigation.navigate('LicenceDetail', { id: licence.id })}
    >
      <BadgeRow
        badges={[
          state !== 'valid' && badge,
          isOverLimit && { label: t('allowance.overLimit'), tone: 'danger' }
        ]}
      />
    </ListRow>
  );
}
