import { pendingServices } from '@shooting/domain/gear/service-due';
import { Section } from '@/components/ui/section';
import { FoldedRows } from '@/features/gear/components/folded-rows';
import { ServiceRow } from '@/features/gear/components/service-row';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useToday } from '@/lib/use-today';

/** A press opens the form that logs the service. */
export function ServiceDueSection() {
  const { t, book } = useGearText();
  const navigation = useAppNavigation();
  const pending = pendingServices(book, useToday());

  return pending.length === 0 ? null : (
    <Section title={t('service.pending')}>
      <FoldedRows items={pending}>
        {(standing, place) => (
          <ServiceRow
            key={place}
            standing={standing}
            namesFirearm
            onPress={() =>
              navigation.navigate('MaintenanceForm', {
                firearmId: standing.firearm.id,
                kind: standing.interval.kind
              })
            }
          />
        )}
      </FoldedRows>
    </Section>
  );
}
