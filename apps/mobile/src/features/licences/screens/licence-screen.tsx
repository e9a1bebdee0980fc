import { isInUse } from '@shooting/domain/gear/gear-index';
import type { Licence } from '@shooting/domain/gear/gear-records';
import { buildQuotaLedger } from '@shooting/domain/licences/quota-ledger';
import { listLimitStandings } from '@shooting/domain/licences/standings';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { DetailGate } from '@/components/records/record-gate';
import { HeaderMenu } from '@/components/ui/action-sheet';
import { BadgeRow } from '@/components/ui/badge-row';
import { Button } from '@/components/ui/button';
import { DetailHeading } from '@/components/ui/detail-heading';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { FirearmRow, useLicenceText } from '@/features/gear';
import { ActivityRow } from '@/features/licences/components/activity-row';
import { LimitsSection } from '@/features/licences/components/limits-section';
import { PermitsSection } from '@/features/licences/components/permits-section';
import { useLicenceReminders } from '@/features/licences/hooks/use-reminders';
import { shareStatement } from '@/features/licences/statement.service';
import { attempt } from '@/lib/actions';
import { joinFacts } from '@/lib/format/join-facts';
import { listByName } from '@/lib/lists';
import { useRecordMenu } from '@/lib/records/use-record-menu';
import { useAppNavigation } from '@/lib/use-app-navigation';

function LicenceDetail({ licence }: { licence: Licence }) {
  const {
    t,
    index,
    format,
    today,
    className,
    capacity,
    chargeName,
    fullName,
    expiry,
    expiredWarning
  } = useLicenceText();
  const navigation = useAppNavigation();
  const menu = useRecordMenu(
    'licences',
    licence,
    isInUse(index, 'licences', licence.id)
  );
  const reminders = useLicenceReminders(licence);
  const { id } = licence;
  const { state, badge, date } = expiry(licence);
  const ledger = buildQuotaLedger(index, licence);
  const standings = listLimitStandings(ledger, today);
  const held = capacity(licence);
  const firearms = listByName(index.firearms).filter(
    firearm => firearm.licenceId === id
  );
  const edit = () => navigation.navigate('LicenceForm', { id });
  const renew = {
    label: t('renew'),
    icon: CalendarSync,
    onPress: () => navigation.navigate('LicenceRenewal', { id })
  };
  const buy = {
    label: t('addPurchase'),
    icon: Plus,
    onPress: () => navigation.navigate('PurchaseForm', { licenceId: id })
  };

  return (
    <Screen footer={<Button {...(state === 'expired' ? renew : buy)} />}>
      <HeaderMenu
        title={fullName(licence)}
        actions={[
          { label: t('action.edit'), icon: Pencil, onPress: edit },
          renew,
          ...menu
        ]}
      />
      <DetailHeading
        title={className(licence)}
        facts={joinFacts(
          licence.number,
          t('issued', { date: format.day(licence.issueDate) })
        )}
      >
        {held.text !== '' && <Text weight="medium">{held.text}</Text>}
        <BadgeRow isArchived={licence.isArchived} badges={[held.badge]} />
      </DetailHeading>
      <Notice
        testID="licence-state"
        tone={badge.tone}
        title={badge.label}
        message={state === 'expired' ? expiredWarning(licence) : date}
        actions={state === 'expiring' ? [renew] : []}
      />
      {licence.class === 'F' && !licence.isArchived && (
        <RowGroup>
          <ActivityRow licence={licence} onPress={edit} />
        </RowGroup>
      )}
      <LimitsSection licence={licence} standings={standings} />
      <PermitsSection licence={licence} standings={standings} />
      {index.purchasesByLicence.has(id) && (
        <Button
          variant="secondary"
          icon={Share}
          label={t('statement.export')}
          onPress={() =>
            attempt(() => shareStatement(ledger, licence, chargeName))
          }
        />
      )}
      {!licence.isArchived && (
        <Section title={t('reminder.title')} testID="licence-reminders">
          <FoldedRows items={reminders} empty={t('reminder.none')}>
            {({ key, leadDays, date: day, state: fate }) => (
              <ListRow
                key={key}
                title={
                  leadDays === 0
                    ? t('reminder.onTheDay')
                    : t('reminder.lead', { count: leadDays })
                }
                detail={format.day(day)}
                value={t(`reminder.state.${fate}`)}
              />
            )}
          </FoldedRows>
        </Section>
      )}
      {firearms.length > 0 && (
        <Section title={t('firearms')}>
          <FoldedRows items={firearms}>
            {firearm => <FirearmRow key={firearm.id} firearm={firearm} />}
          </FoldedRows>
        </Section>
      )}
    </Screen>
  );
}

export function LicenceScreen({ id }: { id: string }) {
  return (
    <DetailGate kind="licences" id={id}>
      {licence => <LicenceDetail licence={licence} />}
    </DetailGate>
  );
}
