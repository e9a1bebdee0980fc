import type { Licence } from '@shooting/domain/gear/gear-book';
import { Section } from '@/components/ui/section';
import { EmptyHint } from '@/features/gear/components/empty-hint';
import { pickable } from '@/features/gear/gear.utils';
import { LicenceCard } from '@/features/licences/components/licence-card';
import { useLicenceText } from '@/features/licences/hooks/use-licence-text';
import { useLicences } from '@/features/licences/hooks/use-licences';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** What each licence allows today, above the list of purchases. */
export function AllowanceSection() {
  const { t, expiry } = useLicenceText();
  const navigation = useAppNavigation();
  const lapsed = (licence: Licence) =>
    Number(expiry(licence).state === 'expired');
  const licences = pickable(useLicences()).sort(
    (a, b) => lapsed(a) - lapsed(b)
  );

  return (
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
      {licences.length === 0 && <EmptyHint message={t('emptyBody')} />}
    </Section>
  );
}
