import { listSightSteps } from '@shooting/domain/gear/sight-log';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow } from '@/components/ui/list-row';
import { RowNote } from '@/components/ui/row-note';
import { Section } from '@/components/ui/section';
import { StatTiles } from '@/components/ui/stat-tiles';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { reversed } from '@/lib/lists';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function SightLogSection({ firearmId }: { firearmId: string }) {
  const { t, index, format, clicks } = useGearText();
  const navigation = useAppNavigation();
  const steps = reversed(
    listSightSteps(index.sightsByFirearm.get(firearmId) ?? [])
  );
  const [latest] = steps;

  return (
    <Section
      title={t('sight.log')}
      action={{
        label: t('sight.add'),
        onPress: () => navigation.navigate('SightForm', { firearmId })
      }}
    >
      {latest && (
        <StatTiles
          columns={1}
          stats={[
            {
              label: t('sight.net'),
              icon: Crosshair,
              value: clicks(latest.net) || t('sight.atZero'),
              testID: 'net-clicks'
            }
          ]}
        />
      )}
      <FoldedRows items={steps} empty={t('sight.empty')}>
        {({ entry, net }) => (
          <ListRow
            key={entry.id}
            title={
              clicks(entry) ||
              t(entry.isZero ? 'sight.newZero' : 'sight.noClicks')
            }
            detail={[
              format.day(entry.date),
              entry.isZero
                ? t('sight.newZero')
                : t('sight.then', { clicks: clicks(net) || t('sight.atZero') })
            ]}
            onPress={() => navigation.navigate('SightForm', { id: entry.id })}
          >
            <RowNote note={entry.note} />
          </ListRow>
        )}
      </FoldedRows>
    </Section>
  );
}
