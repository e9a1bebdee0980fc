import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { ListSheet } from '@/components/ui/sheet';
import { RecommendationRow } from '@/features/recommendations/components/recommendation-row';
import { useChangeStatus } from '@/features/recommendations/hooks/use-change-status';
import { useRecommendations } from '@/features/recommendations/hooks/use-recommendations';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function SessionRecommendationsSection({
  sessionId
}: {
  sessionId: string;
}) {
  const { t } = useTranslation('recommendations');
  const navigation = useAppNavigation();
  const { open, closed } = useRecommendations();
  const changeStatus = useChangeStatus();
  const [isPicking, setIsPicking] = useState(false);
  const linked = closed.filter(
    item => item.status === 'done' && item.linkedSessionId === sessionId
  );

  if (open.length + linked.length === 0) {
    return null;
  }

  return (
    <Section title={t('route.recommendations')}>
      {linked.length > 0 && (
        <RowGroup testID="linked-recommendations">
          {linked.map(item => (
            <RecommendationRow
              key={item.id}
              item={item}
              trailing={<Badge tone="success" label={t('status.done')} />}
              onPress={() => navigation.navigate('Recommendations')}
            />
          ))}
        </RowGroup>
      )}
      {open.length > 0 && (
        <Button
          variant="secondary"
          icon={Link}
          label={t('link')}
          onPress={() => setIsPicking(true)}
        />
      )}
      <ListSheet
        open={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('link')}
        items={open}
        getKey={({ id }) => id}
        renderItem={item => (
          <RecommendationRow
            item={item}
            chevron={false}
            onPress={() => {
              setIsPicking(false);
              changeStatus(item, 'done', sessionId);
            }}
          />
        )}
      />
    </Section>
  );
}
