import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { RecommendationRow } from '@/features/recommendations/components/recommendation-row';
import { useRecommendations } from '@/features/recommendations/hooks/use-recommendations';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function TopRecommendationSection() {
  const { t } = useTranslation('recommendations');
  const navigation = useAppNavigation();
  const [top] = useRecommendations().open;

  return top ? (
    <Section title={t('top')}>
      <RowGroup>
        <RecommendationRow
          item={top}
          icon={Lightbulb}
          iconTone="accent"
          onPress={() => navigation.navigate('Recommendations')}
        />
      </RowGroup>
    </Section>
  ) : null;
}
