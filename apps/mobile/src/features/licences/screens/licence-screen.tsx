import type { Licence } from '@shooting/domain/gear/gear-book';
import { limitStandings } from '@shooting/domain/licences/standings';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { HeaderMenu } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { BadgeRow } from '@/features/gear/components/badge-row';
import { DetailHeading } from '@/features/gear/components/detail-heading';
import { EmptyHint } from '@/features/gear/components/empty-hint';
import { FirearmRow } from '@/features/gear/components/firearm-row';
import { FoldedRows } from '@/features/gear/components/folded-rows';
import { DetailGate } from '@/features/gear/components/record-gate';
import { listed, joinFacts } from '@/features/gear/gear.utils';
import { useRecordMenu } from '@/features/gear/hooks/use-record-menu';
import { LimitCard } from '@/features/licences/components/limit-card';
import { useLicenceText } from '@/features/licences/hooks/use-licence-text';
import { useLicenceReminders } from '@/features/licences/hooks/use-reminders';
import { shareStatement } from '@/features/licences/statement.service';
import { attempt } from '@/lib/actions';
import { useAppNavigation } from '@/lib/use-app-navigation';

function LicenceDetail({ licence }: { licence: Licence }) {
  const {
    t,
    book,
    format,
    today,
    className,
    fullName,
    expiry,
    expiredWarning
  } = useLicenceText();
  const navigation = useAppNavigation();
  const menu = useRecordMenu('licences', licence);
  const reminders = useLicenceReminders(licence);
  const { id } = licence;
  const { state, badge, date } = expiry(licence);
  const standings = limitStandings(book, licence, today);
  const firearms = listed(book.firearms).filter(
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
      {book.purchasesByLicence.has(id) && (
        <Button
          variant="secondary"
          icon={Share}
          label={t('statement.export')}
          onPress={() => attempt(() => shareStatement(book, licence))}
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
