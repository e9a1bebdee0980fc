import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { needsGear } from '@shooting/domain/gear/gear-usage';
import { getAmmoChoice } from '@shooting/domain/gear/lots';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import { useState } from 'react';
import { assignGear } from '@/features/gear/gear.repository';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { ExplainedError, useAttempt, offerUndo } from '@/lib/actions';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useUserStore } from '@/store/use-account';
import { useSessionSummaries } from '@/store/use-records';

export interface AssignStart {
  firearmId?: string;
  /** A lot's id or a profile's. */
  ammoId?: string;
}

export function useAssignGear({ firearmId, ammoId }: AssignStart) {
  const { t, index, counted } = useGearText();
  const store = useUserStore();
  const sessions = useSessionSummaries();
  const navigation = useAppNavigation();
  const { run, busy } = useAttempt();
  const [gear, setGear] = useState<SessionGear>({
    firearmId,
    ...getAmmoChoice(index, ammoId)
  });
  const [filter, setFilter] = useState({
    discipline: null as DisciplineCode | null,
    onlyNeeded: index.usage.sessionsNeedingGear > 0 || sessions.length === 0,
    from: '',
    to: ''
  });
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const shown = sessions.filter(
    session =>
      (!filter.discipline || session.disciplineCode === filter.discipline) &&
      (!filter.onlyNeeded || needsGear(session)) &&
      session.day >= filter.from &&
      (!filter.to || session.day <= filter.to)
  );
  // A ticked session that a filter hides is left alone.
  const chosenIds = shown.map(({ id }) => id).filter(id => ticked.has(id));
  const isAllChosen = chosenIds.length === shown.length;

  async function submit() {
    if (!gear.firearmId && !gear.ammoLotId && !gear.ammoProfileId) {
      throw new ExplainedError(t('assign.needsChoice'));
    }

    offerUndo(
      t('assign.done', counted(chosenIds.length)),
      await assignGear(store, chosenIds, gear)
    );
    navigation.goBack();
  }

  return {
    gear,
    setGear,
    filter,
    changeFilter: (changes: Partial<typeof filter>) =>
      setFilter({ ...filter, ...changes }),
    disciplines: [...new Set(sessions.map(each => each.disciplineCode))].filter(
      code => code !== null
    ),
    shown,
    ticked,
    chosenCount: chosenIds.length,
    isAllChosen,
    toggle: (id: string) =>
      setTicked(before => {
        const after = new Set(before);

        return after.delete(id) ? after : after.add(id);
      }),
    toggleAll: () =>
      setTicked(new Set(isAllChosen ? [] : shown.map(({ id }) => id))),
    busy,
    submit: () => run(submit, t('failure.save'))
  };
}
