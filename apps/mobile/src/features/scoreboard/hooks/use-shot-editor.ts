import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { LIMITS } from '@shooting/domain/limits';
import { parseWholeNumber } from '@shooting/domain/numbers/typed-number';
import type { Entity } from '@shooting/domain/schemas/kinds';
import type { Session } from '@shooting/domain/schemas/session.schema';
import {
  toggleWarmup,
  withDiscipline,
  withoutEdits,
  withShotCount,
  withSightersScored
} from '@shooting/domain/scoreboard/shot-edits';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import { useTranslation } from 'react-i18next';
import {
  saveEdits,
  withLayer,
  type SessionEdits
} from '@/features/scoreboard/review.repository';
import { useForm } from '@/lib/forms/use-form';
import { useFormat } from '@/lib/format/use-format';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { haptic } from '@/platform/haptics';
import { useUserStore } from '@/store/use-account';
import { useRecord } from '@/store/use-records';

interface Draft extends SessionEdits {
  /** What is being typed. Otherwise the count follows the shots. */
  countText?: string;
  remembers: boolean;
}

function editsOf({ edits, unscoredRounds, shots }: Session): SessionEdits {
  return { edits, unscoredRounds, shots };
}

function countIn(text: string): number | undefined {
  const { value = -1 } = parseWholeNumber(text);

  return value >= 0 && value <= LIMITS.shotsPerSession ? value : undefined;
}

export function useScoreboardSession(id: string) {
  const session = useRecord('sessions', id);

  return session?.source === 'scoreboard' ? session : undefined;
}

/** The draft holds only the user's layer, so shots that arrive meanwhile show up under it. */
export function useShotEditor(stored: Entity<'sessions'>) {
  const { t } = useTranslation('scoreboard');
  const format = useFormat();
  const store = useUserStore();
  const navigation = useAppNavigation();
  const exerciseName = stored.origin?.exerciseName;

  const form = useForm<Draft, Draft>({
    initial: { ...editsOf(stored), countText: undefined, remembers: false },
    check: draft =>
      draft.countText !== undefined && countIn(draft.countText) === undefined
        ? {
            errors: {
              countText: t('edit.countInvalid', {
                limit: format.number(LIMITS.shotsPerSession)
              })
            }
          }
        : { value: draft },
    async onSubmit(draft) {
      await saveEdits(
        store,
        stored.id,
        draft,
        draft.remembers ? exerciseName : undefined
      );
      navigation.goBack();
    }
  });
  const session = withLayer(stored, form.draft);
  const summary = summariseSession(stored.id, session);
  const apply = (edited: Session, countText?: string) =>
    form.update({ ...editsOf(edited), countText });

  return {
    form,
    session,
    summary,
    /** Set once the discipline differs from the saved one. */
    nameToRemember:
      session.edits?.disciplineCode === stored.edits?.disciplineCode
        ? undefined
        : exerciseName,
    canReset:
      JSON.stringify(editsOf(withoutEdits(session))) !==
      JSON.stringify(editsOf(session)),
    countField: {
      ...form.field('countText'),
      value: form.draft.countText ?? String(summary.shotCount),
      onChange(text: string) {
        const count = countIn(text);

        apply(
          count === undefined ? session : withShotCount(session, count),
          text
        );
      }
    },
    toggle(place: number) {
      haptic('selection');
      apply(toggleWarmup(session, place));
    },
    chooseDiscipline: (code: DisciplineCode | null) =>
      code && apply(withDiscipline(session, code)),
    scoreSighters: () => apply(withSightersScored(session)),
    reset: () => apply(withoutEdits(session)),
    cancel: () => navigation.goBack()
  };
}
