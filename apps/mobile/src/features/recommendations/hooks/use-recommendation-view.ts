import type { Recommendation } from '@shooting/domain/recommendations/recommend';
import { useTranslation } from 'react-i18next';
import {
  categoryText,
  checkTexts,
  evidenceText,
  scopeText,
  titleText
} from '@/features/recommendations/recommendation-text.utils';
import { useFormat } from '@/lib/format/use-format';
import { useUserSettings } from '@/store/settings';
import { useSessionSummary } from '@/store/use-records';

export function useRecommendationView(item: Recommendation) {
  const { t } = useTranslation('recommendations');
  const format = useFormat();
  const { hand } = useUserSettings();
  const session = useSessionSummary(item.linkedSessionId);
  const { finding } = item;

  return {
    title: titleText(t, item),
    scope: scopeText(t, item),
    category: categoryText(t, item),
    evidence: finding && evidenceText(t, format, finding),
    drill:
      finding?.rule === 'training'
        ? t(`drill.${finding.drill}.steps`)
        : undefined,
    checks: finding ? checkTexts(t, finding, hand) : [],
    session
  };
}
