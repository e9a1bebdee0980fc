import { listPendingServices } from '@shooting/domain/gear/service-due';
import { FoldedRows } from '@/components/ui/folded-rows';
import { Section } from '@/components/ui/section';
import { ServiceRow } from '@/features/gear/components/service-row';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useToday } from '@/lib/use-today';

/** A press opens the form that logs the service. */
export function ServiceDueSection() {
  const { t, index } = useGearText();
  const navigation = useAppNavigation();
  const pending = listPendingServices(index, useToday());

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
