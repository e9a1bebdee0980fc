import type { Firearm } from '@shooting/domain/gear/gear-book';
import { lineOf } from '@shooting/domain/gear/gear-usage';
import { roundCountOf } from '@shooting/domain/gear/round-count';
import type { ClickValue } from '@shooting/domain/schemas/firearm.schema';
import { sumBy } from 'es-toolkit/math';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { HeaderMenu } from '@/components/ui/action-sheet';
import { RowGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { StatTiles } from '@/components/ui/stat-tiles';
import { BadgeRow } from '@/features/gear/components/badge-row';
import { DetailHeading } from '@/features/gear/components/detail-heading';
import { FoldedRows } from '@/features/gear/components/folded-rows';
import { LotComparisonSection } from '@/features/gear/components/lot-comparison-section';
import { MaintenanceRow } from '@/features/gear/components/maintenance-row';
import { NeedsGearNotice } from '@/features/gear/components/needs-gear-notice';
import { DetailGate } from '@/features/gear/components/record-gate';
import { ServiceIntervalsSection } from '@/features/gear/components/service-intervals-section';
import { SightLogSection } from '@/features/gear/components/sight-log-section';
import { CLICK_UNITS } from '@/features/gear/gear.constants';
import { reversed, joinFacts } from '@/features/gear/gear.utils';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useRecordMenu } from '@/features/gear/hooks/use-record-menu';
import { LicenceRow } from '@/features/licences/components/licence-row';
import { useAppNavigation } from '@/lib/use-app-navigation';

function FirearmDetail({ firearm }: { firearm: Firearm }) {
  const { t, book, format } = useGearText();
  const navigation = useAppNavigation();
  const menu = useRecordMenu('firearms', firearm);
  const { id, clickValue, purchaseDate } = firearm;
  const line = lineOf(book.usage, id);
  const log = book.maintenanceByFirearm.get(id) ?? [];
  const licence = book.licences.get(firearm.licenceId ?? '');
  const edit = () => navigation.navigate('FirearmForm', { id });

  function clickText(click: ClickValue): string {
    const sizes = [...new Set([click.horizontal, click.vertical])].map(size =>
      format.editable(size)
    );
    const size = `${sizes.join(' / ')} ${CLICK_UNITS[click.unit]}`;

    return click.unit === 'mm'
      ? t('click.at', { size, distance: format.editable(click.atDistanceM) })
      : size;
  }

  return (
    <Screen>
      <HeaderMenu
        title={firearm.name}
        actions={[
          { label: t('action.edit'), icon: Pencil, onPress: edit },
          {
            label: t('assign.toSessions'),
            icon: ListChecks,
            onPress: () => navigation.navigate('AssignGear', { firearmId: id })
          },
          ...menu
        ]}
      />
      <DetailHeading
        title={firearm.name}
        facts={joinFacts(firearm.calibre, firearm.type)}
      >
        <BadgeRow isArchived={firearm.isArchived} />
      </DetailHeading>
      {line.sessions.length === 0 && !firearm.isArchived && (
        <NeedsGearNotice firearmId={id} />
      )}
      <StatTiles
        stats={[
          {
            label: t('firearm.roundCount'),
            value: format.number(roundCountOf(firearm, line)),
            testID: 'round-count'
          },
          {
            label: t('firearm.sessions'),
            value: format.number(line.sessions.length)
          },
          {
            label: t('firearm.upkeep'),
            value: format.money(sumBy(log, entry => entry.costCents ?? 0))
          }
        ]}
      />
      <RowGroup>
        {licence && <LicenceRow licence={licence} />}
        <ListRow
          title={t('click.title')}
          value={clickValue ? clickText(clickValue) : t('click.unset')}
          onPress={edit}
        />
        {purchaseDate !== undefined && (
          <ListRow
            title={t('firearm.purchaseDate')}
            value={format.day(purchaseDate)}
          />
        )}
      </RowGroup>
      <ServiceIntervalsSection firearm={firearm} />
      <Section
        title={t('tab.maintenance')}
        action={{
          label: t('service.addShort'),
          onPress: () =>
            navigation.navigate('MaintenanceForm', { firearmId: id })
        }}
      >
        <FoldedRows items={reversed(log)} empty={t('service.emptyBody')}>
          {entry => <MaintenanceRow key={entry.id} entry={entry} />}
        </FoldedRows>
      </Section>
      <SightLogSection firearmId={id} />
      <LotComparisonSection firearmId={id} />
    </Screen>
  );
}

export function FirearmScreen({ id }: { id: string }) {
  return (
    <DetailGate kind="firearms" id={id}>
      {firearm => <FirearmDetail firearm={firearm} />}
    </DetailGate>
  );
}
