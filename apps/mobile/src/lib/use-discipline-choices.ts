import type {
  Discipline,
  DisciplineCode
} from '@shooting/domain/disciplines/disciplines';
import { orderByUse } from '@shooting/domain/disciplines/order-by-use';
import type { Choice } from '@/components/ui/choice.types';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useCatalogue } from '@/store/catalogue';
import { useUserSettings } from '@/store/settings';
import { useSessionSummaries } from '@/store/use-records';

/** The given codes in their order, or the catalogue's disciplines led by those that the user shoots. */
export function useDisciplineChoices(
  wanted:
    readonly DisciplineCode[] | ((discipline: Discipline) => boolean) = () =>
    true
): Choice<DisciplineCode>[] {
  const names = useDisciplineNames();
  const { all } = useCatalogue();
  const { mainDiscipline } = useUserSettings();
  const sessions = useSessionSummaries();
  const codes =
    typeof wanted === 'function'
      ? orderByUse(all.filter(wanted), sessions, mainDiscipline)
      : wanted;

  return codes.map(value => ({ value, label: names.discipline(value) }));
}

/** Every discipline, and the chosen one even if it has been archived or deleted. */
export function useDisciplineChoicesWith(
  chosen: Discipline | undefined
): Choice<DisciplineCode>[] {
  const choices = useDisciplineChoices();

  return chosen?.name && !choices.some(({ value }) => value === chosen.code)
    ? [{ value: chosen.code, label: chosen.name }, ...choices]
    : choices;
}
