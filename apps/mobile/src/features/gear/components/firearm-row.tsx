import type { Firearm } from '@shooting/domain/gear/gear-book';
import { lineOf } from '@shooting/domain/gear/gear-usage';
import { roundCountOf } from '@shooting/domain/gear/round-count';
import { serviceStandings } from '@shooting/domain/gear/service-due';
import { ListRow } from '@/components/ui/list-row';
import { BadgeRow } from '@/features/gear/components/badge-row';
import { RowFigure } from '@/features/gear/components/row-figure';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useToday } from '@/lib/use-today';

export function FirearmRow({ firearm }: { firearm: Firearm }) {
  const { t, book, format } = useGearText();
  const navigation = useAppNavigation();
  const today = useToday();
  const count = roundCountOf(firearm, lineOf(book.usage, firearm.id));
  const isDue =
    !firearm.isArchived &&
    serviceStandings(book, firearm, today).some(({ state }) => state === 'due');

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
