import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { isSameJson } from '@shooting/domain/json';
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
import {
  getFirstCard,
  getSource
} from '@shooting/domain/sessions/session-source';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  saveEdits,
  pickEdits,
  type SessionEdits
} from '@/features/scoreboard/review.repository';
import { useForm } from '@/lib/forms/use-form';
import { useFormat } from '@/lib/format/use-format';
import { askOnClash } from '@/lib/records/clash.store';
import { useLastSeenRecord } from '@/lib/records/use-last-seen-record';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { haptic } from '@/platform/haptics';
import { useCatalogue } from '@/store/catalogue';
import { useUserStore } from '@/store/use-account';

interface Draft extends SessionEdits {
  /** What is being typed. Otherwise the count follows the shots. */
  countText?: string;
  warmupText: string;
  remembers: boolean;
}

function countIn(text: string): number | undefined {
  const { value = -1 } = parseWholeNumber(text);

  return value >= 0 && value <= LIMITS.shotsPerSession ? value : undefined;
}

export function useScoreboardSession(id: string) {
  const session = useLastSeenRecord('sessions', id);

  return session && getSource(session) === 'scoreboard' ? session : undefined;
}

/** The draft holds only the user's layer, so shots that arrive meanwhile show up under it. */
export function useShotEditor(stored: Entity<'sessions'>) {
  const { t } = useTranslation('scoreboard');
  const catalogue = useCatalogue();
  const format = useFormat();
  const store = useUserStore();
  const navigation = useAppNavigation();
  const [opened] = useState(stored);
  const exerciseName = getFirstCard(stored)?.exerciseName;

  const form = useForm<Draft, Draft>({
    initial: {
      ...pickEdits(stored),
      countText: undefined,
      warmupText: String(stored.extraWarmupRounds ?? ''),
      remembers: false
    },
    check(draft) {
      const message = t('edit.countInvalid', {
        limit: format.number(LIMITS.shotsPerSession)
      });
      const typed = {
        countText: draft.countText ?? '0',
        warmupText: draft.warmupText.trim() || '0'
      };
      const invalid = Object.entries(typed).filter(
        ([, text]) => countIn(text) === undefined
      );

      return invalid.length > 0
        ? {
            errors: Object.fromEntries(invalid.map(([name]) => [name, message]))
          }
        : { value: draft };
    },
    async onSubmit(draft) {
      await askOnClash(
        saveEdits(
          store,
          opened,
          draft,
          draft.remembers ? exerciseName : undefined
        )
      );
      navigation.goBack();
    }
  });
  const session = { ...stored, ...pickEdits(form.draft) };
  const summary = summariseSession(stored.id, session);
  const typedCount = form.draft.countText;
  const apply = (edited: Session, countText?: string) =>
    form.update({ ...pickEdits(edited), countText });

  return {
    form,
    session,
    summary,
    /** Set once the discipline differs from the saved one. */
    nameToRemember:
      session.disciplineCode === stored.disciplineCode
        ? undefined
        : exerciseName,
    canReset: !isSameJson(pickEdits(withoutEdits(session)), pickEdits(session)),
    /** What was typed gives way once shots that arrive have changed the count. */
    countField: {
      ...form.field('countText'),
      value:
        typedCount !== undefined &&
        (countIn(typedCount) ?? summary.shotCount) === summary.shotCount
          ? typedCount
          : String(summary.shotCount),
      onChange(text: string) {
        const count = countIn(text);

        apply(
          count === undefined ? session : withShotCount(session, count),
          text
        );
      }
    },
    warmupField: {
      ...form.field('warmupText'),
      onChange: (warmupText: string) =>
        form.update({
          warmupText,
          extraWarmupRounds: countIn(warmupText) || undefined
        })
    },
    toggle(place: number) {
      haptic('selection');
      apply(toggleWarmup(session, place));
    },
    chooseDiscipline(code: DisciplineCode | null) {
      const discipline = catalogue.find(code);

      if (discipline) {
        apply(withDiscipline(session, discipline));
      }
    },
    scoreSighters: () => apply(withSightersScored(session)),
    reset: () => apply(withoutEdits(session)),
    cancel: () => navigation.goBack()
  };
}
