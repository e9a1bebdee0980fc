import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { VirtualList } from '@/components/styled/virtual-list';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SideBySide } from '@/components/ui/side-by-side';
import { EmptyView } from '@/components/ui/states';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { SessionGearFields } from '@/features/gear/components/session-gear-fields';
import {
  useAssignGear,
  type AssignStart
} from '@/features/gear/hooks/use-assign-gear';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useDisciplineNames } from '@/lib/discipline-names';
import { joinFacts } from '@/lib/format/join-facts';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

interface RowProps {
  session: SessionSummary;
  isTicked: boolean;
  onPress: () => void;
}

function SessionTickRow({ session, isTicked, onPress }: RowProps) {
  const { t, index, format, firearmName, ammoName, lotName } = useGearText();
  const names = useDisciplineNames();
  const { firearmId, ammoLotId, ammoProfileId } = session;
  const lot = index.purchases.get(ammoLotId ?? '');

  return (
    <ListRow
      role="checkbox"
      aria-checked={isTicked}
      title={joinFacts(format.day(session.day), names.session(session))}
      detail={
        joinFacts(
          firearmId && firearmName(firearmId),
          lot ? lotName(lot) : ammoProfileId && ammoName(ammoProfileId)
        ) || t('assign.needsGear')
      }
      leading={
        <Icon
          icon={isTicked ? SquareCheck : Square}
          size={24}
          tone={isTicked ? 'accent' : 'muted'}
        />
      }
      chevron={false}
      onPress={onPress}
    />
  );
}

export function AssignGearScreen(start: AssignStart) {
  const { t, counted } = useGearText();
  const assign = useAssignGear(start);
  const { filter, changeFilter, shown, ticked, chosenCount } = assign;
  const disciplines = useDisciplineChoices(assign.disciplines);

  return (
    <Screen
      scroll={false}
      footer={
        <Button
          label={t('assign.submit', counted(chosenCount))}
          disabled={chosenCount === 0}
          busy={assign.busy}
          onPress={assign.submit}
        />
      }
    >
      <VirtualList
        data={shown}
        extraData={ticked}
        keyExtractor={session => session.id}
        renderItem={({ item }) => (
          <SessionTickRow
            session={item}
            isTicked={ticked.has(item.id)}
            onPress={() => assign.toggle(item.id)}
          />
        )}
        header={
          <>
            <SessionGearFields value={assign.gear} onChange={assign.setGear} />
            <Text variant="small" tone="muted">
              {t('assign.hint')}
            </Text>
            <Section
              title={t('route.sessions')}
              className="mt-2"
              action={
                shown.length > 0
                  ? {
                      label: t(
                        assign.isAllChosen
                          ? 'assign.selectNone'
                          : 'assign.selectAll'
                      ),
                      onPress: assign.toggleAll
                    }
                  : undefined
              }
            >
              <ChipRow
                label={t('word.discipline')}
                options={[
                  { value: null, label: t('word.all') },
                  ...disciplines
                ]}
                value={filter.discipline}
                onChange={discipline => changeFilter({ discipline })}
              />
              <SideBySide stacks>
                <DateField
                  label={t('assign.from')}
                  optional
                  value={filter.from}
                  onChange={from => changeFilter({ from })}
                />
                <DateField
                  label={t('assign.to')}
                  optional
                  value={filter.to}
                  onChange={to => changeFilter({ to })}
                />
              </SideBySide>
              <SwitchRow
                label={t('assign.onlyNeeded')}
                value={filter.onlyNeeded}
                onChange={onlyNeeded => changeFilter({ onlyNeeded })}
              />
            </Section>
          </>
        }
        ListEmptyComponent={
          <EmptyView
            framed
            icon={ListChecks}
            title={t('assign.emptyTitle')}
            message={t('assign.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
