import { BUILT_IN, type BuiltInCode } from '../../src/disciplines/built-in';
import { createSession } from '../../src/import/card-session';
import type { RangeCard } from '../../src/range-file/range-cards';
import { toCards } from '../../src/range-file/to-cards';

export function sessionOfCard(
  card: RangeCard,
  {
    disciplineCode,
    ...when
  }: { disciplineCode: BuiltInCode; day: string; timeZone: string }
) {
  const choices = { ...when, discipline: BUILT_IN[disciplineCode] };

  return createSession(toCards(card, choices), choices);
}
