import type { Recommendation } from '@shooting/domain/recommendations/recommend';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useRecommendationView } from '@/features/recommendations/hooks/use-recommendation-view';
import { SessionRow } from '@/features/sessions';
import { useAppNavigation } from '@/lib/use-app-navigation';

interface Props {
  item: Recommendation;
  onMarkDone: () => void;
  onStatus: (status: 'open' | 'dismissed') => void;
}

function CheckList({ checks }: { checks: readonly string[] }) {
  const { t } = useTranslation('recommendations');

  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        {t('toCheck')}
      </Text>
      {checks.map(check => (
        <View key={check} className="flex-row gap-2">
          <Text aria-hidden tone="muted">
            •
          </Text>
          <Text className="flex-1">{check}</Text>
        </View>
      ))}
    </View>
  );
}

export function RecommendationCard({ item, onMarkDone, onStatus }: Props) {
  const { t } = useTranslation('recommendations');
  const navigation = useAppNavigation();
  const { title, scope, evidence, drill, checks, session } =
    useRecommendationView(item);
  const { status, linkedSessionId } = item;

  return (
    <Card testID="recommendation">
      <View className="gap-1">
        {scope !== undefined && (
          <Text variant="caption" tone="muted">
            {scope}
          </Text>
        )}
        <Text variant={item.finding ? 'subhead' : 'body'} weight="medium">
          {title}
        </Text>
        {evidence !== undefined && (
          <Text variant="small" tone="soft">
            {evidence}
          </Text>
        )}
      </View>
      {status === 'open' ? (
        <>
          {drill !== undefined && <Text>{drill}</Text>}
          {checks.length > 0 && <CheckList checks={checks} />}
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="secondary"
              tone="accent"
              icon={Check}
              label={t('markDone')}
              className="grow"
              onPress={onMarkDone}
            />
            <Button
              variant="ghost"
              tone="muted"
              label={t('dismiss')}
              onPress={() => onStatus('dismissed')}
            />
          </View>
        </>
      ) : (
        <View className="-my-2 flex-row items-center justify-between gap-3">
          <Badge
            label={t(`status.${status}`)}
            tone={status === 'done' ? 'success' : 'neutral'}
          />
          <Button
            variant="ghost"
            label={t('reopen')}
            className="-mr-2 px-2"
            onPress={() => onStatus('open')}
          />
        </View>
      )}
      {linkedSessionId !== undefined && (
        <View className="gap-1 border-t border-line pt-3">
          <Text variant="caption" tone="muted">
            {t(session ? 'linkedSession' : 'sessionGone')}
          </Text>
          {session && (
            <SessionRow
              summary={session}
              className="border-b-0 py-1"
              onPress={() =>
                navigation.navigate('SessionDetail', { id: session.id })
              }
            />
          )}
        </View>
      )}
    </Card>
  );
}
