import {
  DISCIPLINE_CODES,
  type DisciplineCode
} from '@shooting/domain/disciplines/disciplines';
import { useTranslation } from 'react-i18next';
import type { Choice } from '@/components/ui/choice.types';

/** Disciplines as options for a select or a chip row. */
export function useDisciplineChoices(
  codes: readonly DisciplineCode[] = DISCIPLINE_CODES
): Choice<DisciplineCode>[] {
  const { t } = useTranslation();

  return codes.map(value => ({ value, label: t(`discipline.${value}`) }));
}
