import { useTranslation } from 'react-i18next';
import { createProgressWords } from '@/features/progress/progress-words.utils';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';

export function useProgressWords() {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const names = useDisciplineNames();

  return { t, format, words: createProgressWords(t, format, names) };
}
