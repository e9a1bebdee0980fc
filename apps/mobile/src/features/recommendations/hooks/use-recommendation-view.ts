import type { Recommendation } from '@shooting/domain/recommendations/recommend';
import { useTranslation } from 'react-i18next';
import {
  describeCategory,
  checkTexts,
  describeEvidence,
  describeScope,
  getRecommendationTitle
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
    title: getRecommendationTitle(t, item),
    scope: describeScope(t, item),
    category: describeCategory(t, item),
    evidence: finding && describeEvidence(t, format, finding),
    drill:
      finding?.rule === 'training'
        ? t(`drill.${finding.drill}.steps`)
        : undefined,
    checks: finding ? checkTexts(t, finding, hand) : [],
    session
  };
}
