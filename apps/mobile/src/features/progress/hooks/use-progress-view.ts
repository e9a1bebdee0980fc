import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import { getFullMatch } from '@shooting/domain/progress/course';
import {
  FILTER_OPTIONS,
  findShownCourse,
  measureResults,
  SESSION_KINDS,
  type ResultFilter
} from '@shooting/domain/progress/filters';
import { findDiscipline, getResults } from '@shooting/domain/progress/progress';
import { resolvePeriod } from '@shooting/domain/progress/periods';
import {
  useLeadingDiscipline,
  useProgress
} from '@/features/progress/hooks/use-progress';
import { useSeasonCalendar } from '@/features/progress/hooks/use-season-calendar';
import {
  useChoicesStore,
  type ProgressChoices
} from '@/features/progress/progress-choices.store';
import { useAccount } from '@/store/use-account';

export type ProgressView = ReturnType<typeof useProgressView>;

const NO_CHOICES: ProgressChoices = {};

/** The discipline that the Progress tab shows. */
export function useChosenDiscipline() {
  const userId = useAccount().user.id;
  const progress = useProgress();
  const leading = useLeadingDiscipline();
  const chosen = useChoicesStore(state => state.disciplines[userId]);

  return {
    code: chosen && getResults(progress, chosen).count > 0 ? chosen : leading,
    choose: (code: string) =>
      useChoicesStore.setState(({ disciplines }) => ({
        disciplines: { ...disciplines, [userId]: code }
      }))
  };
}

/** A discipline's results under the filters that are kept for it, or under the given ones. */
export function useProgressView(wanted?: string, given?: ProgressChoices) {
  const userId = useAccount().user.id;
  const progress = useProgress();
  const calendar = useSeasonCalendar();
  const chosen = useChosenDiscipline();
  const code = wanted ?? chosen.code;
  const key = `${userId}/${code}`;
  const kept = useChoicesStore(state => state.choices[key] ?? NO_CHOICES);
  const choices = given ?? kept;
  const discipline = findDiscipline(progress, code) ?? DEFAULT_DISCIPLINE;
  const results = getResults(progress, code);
  const options = measureResults(results, FILTER_OPTIONS);
  const filter: ResultFilter = {
    period: resolvePeriod(choices.period, calendar),
    course:
      options.courses.find(course => course.key === choices.course) ?? null,
    kind: SESSION_KINDS.find(kind => kind === choices.kind) ?? null,
    firearmId: options.firearmIds.find(id => id === choices.firearm) ?? null
  };

  return {
    code,
    results,
    calendar,
    options,
    choices,
    filter,
    /** For figures that compare within one course: the chosen one, or the usual. */
    course: findShownCourse(results, filter) ?? getFullMatch(discipline),
    change: (changed: ProgressChoices) =>
      useChoicesStore.setState(state => ({
        choices: { ...state.choices, [key]: { ...kept, ...changed } }
      })),
    clear: () =>
      useChoicesStore.setState(state => ({
        choices: { ...state.choices, [key]: NO_CHOICES }
      }))
  };
}
