import { isInUse } from '@shooting/domain/gear/gear-index';
import type { Firearm } from '@shooting/domain/gear/gear-records';
import { getFiringHistory } from '@shooting/domain/gear/gear-usage';
import { getRoundCount } from '@shooting/domain/gear/round-count';
import type { ClickValue } from '@shooting/domain/schemas/firearm.schema';
import { sumBy } from 'es-toolkit/math';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { DetailGate } from '@/components/records/record-gate';
import { HeaderMenu } from '@/components/ui/action-sheet';
import { BadgeRow } from '@/components/ui/badge-row';
import { DetailHeading } from '@/components/ui/detail-heading';
import { FoldedRows } from '@/components/ui/folded-rows';
import { RowGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { StatTiles } from '@/components/ui/stat-tiles';
import { DocumentRow } from '@/features/gear/components/document-row';
import { LicenceRow } from '@/features/gear/components/licence-row';
import { LotComparisonSection } from '@/features/gear/components/lot-comparison-section';
import { MaintenanceRow } from '@/features/gear/components/maintenance-row';
import { NeedsGearNotice } from '@/features/gear/components/needs-gear-notice';
import { ServiceIntervalsSection } from '@/features/gear/components/service-intervals-section';
import { SightLogSection } from '@/features/gear/components/sight-log-section';
import { CLICK_UNITS } from '@/features/gear/gear.constants';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useDocuments } from '@/features/gear/hooks/use-licences';
import { joinFacts } from '@/lib/format/join-facts';
import { reversed } from '@/lib/lists';
import { useRecordMenu } from '@/lib/records/use-record-menu';
import { useAppNavigation } from '@/lib/use-app-navigation';

function FirearmDetail({ firearm }: { firearm: Firearm }) {
  const { t, index, format } = useGearText();
  const navigation = useAppNavigation();
  const documents = useDocuments().filter(
    each => each.firearmId === firearm.id
  );
  const menu = useRecordMenu(
    'firearms',
    firearm,
    documents.length > 0 || isInUse(index, 'firearms', firearm.id)
  );
  const { id, clickValue, purchaseDate } = firearm;
  const history = getFiringHistory(index.usage, id);
  const log = index.maintenanceByFirearm.get(id) ?? [];
  const licence = index.licences.get(firearm.licenceId ?? '');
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
          {
            label: t('firearm.addDocument'),
            icon: FileText,
            onPress: () =>
              navigation.navigate('DocumentForm', { firearmId: id })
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
      {history.sessions.length === 0 && !firearm.isArchived && (
        <NeedsGearNotice firearmId={id} />
      )}
      <StatTiles
        stats={[
          {
            label: t('firearm.roundCount'),
            value: format.number(getRoundCount(firearm, history)),
            testID: 'round-count'
          },
          {
            label: t('firearm.sessions'),
            value: format.number(history.sessions.length)
          },
          {
            label: t('firearm.upkeep'),
            value: format.money(sumBy(log, entry => entry.costCents ?? 0))
          }
        ]}
      />
      <RowGroup>
        {licence && <LicenceRow licence={licence} />}
        {documents.map(each => (
          <DocumentRow key={each.id} document={each} />
        ))}
        {firearm.serialNumber ? (
          <ListRow title={t('firearm.serial')} value={firearm.serialNumber} />
        ) : null}
        {firearm.guiaNumber ? (
          <ListRow title={t('firearm.guia')} value={firearm.guiaNumber} />
        ) : null}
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
