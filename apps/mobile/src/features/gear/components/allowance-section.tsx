import type { Licence } from '@shooting/domain/gear/gear-records';
import { Section } from '@/components/ui/section';
import { LicenceCard } from '@/features/gear/components/licence-card';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';
import { useLicences } from '@/features/gear/hooks/use-licences';
import { filterPickable } from '@/lib/lists';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** What each licence allows today, above the list of purchases. */
export function AllowanceSection() {
  const { t, expiry } = useLicenceText();
  const navigation = useAppNavigation();
  const lapsed = (licence: Licence) =>
    Number(expiry(licence).state === 'expired');
  const licences = filterPickable(useLicences()).sort(
    (a, b) => lapsed(a) - lapsed(b)
  );

  return licences.length === 0 ? null : (
    <Section
      title={t('allowance.title')}
      action={{
        label: t('add'),
        onPress: () => navigation.navigate('LicenceForm')
      }}
    >
      {licences.map(licence => (
        <LicenceCard key={licence.id} licence={licence} />
      ))}
    </Section>
  );
}
