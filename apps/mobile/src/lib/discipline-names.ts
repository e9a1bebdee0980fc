import type { BuiltInCode } from '@shooting/domain/disciplines/built-in';
import type {
  Catalogue,
  DisciplineReference
} from '@shooting/domain/disciplines/catalogue';
import type {
  DisciplineCode,
  Stage
} from '@shooting/domain/disciplines/disciplines';
import {
  isPrintedFace,
  type FaceCode
} from '@shooting/domain/disciplines/faces';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { getFirstCard } from '@shooting/domain/sessions/session-source';
import { memoize } from 'es-toolkit/function';
import type { Namespace, TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/locales/i18n';
import { currentCatalogue, useCatalogue } from '@/store/catalogue';

export type DisciplineNames = ReturnType<typeof createNames>;

function createNames(t: TFunction, catalogue: Catalogue) {
  // An export asks for each session, and translating is slow.
  const findName = memoize((code: DisciplineCode | null) => {
    const discipline = catalogue.find(code);

    return (
      discipline && (discipline.name ?? t(`discipline.${code as BuiltInCode}`))
    );
  });

  return {
    discipline: (code: DisciplineCode) =>
      findName(code) ?? t('word.unknownDiscipline'),
    /** Without a discipline, a session goes by the scoreboard's name for the exercise. */
    session: (session: DisciplineReference & Pick<Session, 'cards'>) =>
      findName(session.disciplineCode) ??
      session.ownDiscipline?.name ??
      (getFirstCard(session)?.exerciseName || t('word.unknownDiscipline')),
    stage: (stage: Stage | undefined) =>
      stage?.name ?? t(`stage.${stage?.code ?? 'match'}`),
    face: (code: FaceCode) =>
      t(isPrintedFace(code) ? `face.${code}` : 'word.measuredFace')
  };
}

export function useDisciplineNames(): DisciplineNames {
  return createNames(useTranslation().t, useCatalogue());
}

/** For code outside a component. */
export function currentDisciplineNames(
  t: TFunction<Namespace> = i18n.t
): DisciplineNames {
  // Every namespace falls back to the one that holds the names.
  return createNames(t as TFunction, currentCatalogue());
}
