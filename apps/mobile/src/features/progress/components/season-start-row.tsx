import { range } from 'es-toolkit/math';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { SelectRow } from '@/components/ui/select-field';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import {
  useSaveSeasonStart,
  useSeasonCalendar
} from '@/features/progress/hooks/use-season-calendar';

export function SeasonStartRow() {
  const { t, format } = useProgressWords();
  const { seasonStartMonth } = useSeasonCalendar();
  const save = useSaveSeasonStart();

  return (
    <SelectRow
      label={t('seasons.start')}
      value={seasonStartMonth}
      onChange={save}
      options={range(1, 13).map(value => ({
        value,
        label: upperFirst(
          format.monthName(`2000-${String(value).padStart(2, '0')}-01`)
        )
      }))}
    />
  );
}
