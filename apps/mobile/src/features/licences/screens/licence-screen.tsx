import { isInUse } from '@shooting/domain/gear/gear-index';
import type { Licence } from '@shooting/domain/gear/gear-records';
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
import { EmptyHint } from '@/components/ui/empty-hint';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { FirearmRow, useLicenceText } from '@/features/gear';
import { LimitCard } from '@/features/licences/components/limit-card';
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
  const standings = listLimitStandings(index, licence, today);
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
        <BadgeRow isArchived={licence.isArchived} />
      </DetailHeading>
      <Notice
        testID="licence-state"
        tone={badge.tone}
        title={badge.label}
        message={state === 'expired' ? expiredWarning(licence) : date}
        actions={state === 'expiring' ? [renew] : []}
      />
      <Section
        title={t('limit.title')}
        action={{
          label: t(standings.length > 0 ? 'action.edit' : 'limit.set'),
          onPress: edit
        }}
      >
        {standings.map((standing, place) => (
          <LimitCard
            key={place}
            standing={standing}
            startsOpen={standings.length === 1}
          />
        ))}
        {standings.length === 0 && <EmptyHint message={t('limit.none')} />}
      </Section>
      {index.purchasesByLicence.has(id) && (
        <Button
          variant="secondary"
          icon={Share}
          label={t('statement.export')}
          onPress={() => attempt(() => shareStatement(index, licence))}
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
