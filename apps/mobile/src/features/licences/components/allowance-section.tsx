import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/section';
import { EmptyHint } from '@/features/gear/components/empty-hint';
import { pickable } from '@/features/gear/gear.utils';
import { LicenceCard } from '@/features/licences/components/licence-card';
import { useLicences } from '@/features/licences/hooks/use-licences';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** What each licence allows today, above the list of purchases. */
export function AllowanceSection() {
  const { t } = useTranslation('licences');
  const navigation = useAppNavigation();
  const licences = pickable(useLicences());

  return (
    <Section
      title={t('allowance.title')}
      className="mt-2"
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
