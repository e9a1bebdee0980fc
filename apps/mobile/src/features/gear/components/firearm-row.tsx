import type { Firearm } from '@shooting/domain/gear/gear-records';
import { getFiringHistory } from '@shooting/domain/gear/gear-usage';
import { getRoundCount } from '@shooting/domain/gear/round-count';
import { listServiceStandings } from '@shooting/domain/gear/service-due';
import { BadgeRow } from '@/components/ui/badge-row';
import { ListRow } from '@/components/ui/list-row';
import { RowFigure } from '@/components/ui/row-figure';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useToday } from '@/lib/use-today';

export function FirearmRow({ firearm }: { firearm: Firearm }) {
  const { t, index, format } = useGearText();
  const navigation = useAppNavigation();
  const today = useToday();
  const count = getRoundCount(
    firearm,
    getFiringHistory(index.usage, firearm.id)
  );
  const isDue =
    !firearm.isArchived &&
    listServiceStandings(index, firearm, today).some(
      ({ state }) => state === 'due'
    );

  return (
    <ListRow
      title={firearm.name}
      detail={[firearm.calibre, firearm.type]}
      trailing={
        <RowFigure
          value={format.number(count)}
          caption={t('firearm.roundsCaption', { count })}
        />
      }
      onPress={() => navigation.navigate('FirearmDetail', { id: firearm.id })}
    >
      <BadgeRow
        isArchived={firearm.isArchived}
        badges={[isDue && { label: t('service.pending'), tone: 'danger' }]}
      />
    </ListRow>
  );
}
