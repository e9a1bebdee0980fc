import type { Clash } from '@shooting/sync/store/record-editor';
import { useTranslation } from 'react-i18next';
import { describeDifference } from '@/features/sync/difference-words.utils';
import { useFormat } from '@/lib/format/use-format';
import { useUserStore } from '@/store/use-account';

export function useDifferenceWords() {
  const { t } = useTranslation('changes');
  const format = useFormat();
  const store = useUserStore();

  return (difference: Clash) =>
    describeDifference(difference, { t, format, store });
}
