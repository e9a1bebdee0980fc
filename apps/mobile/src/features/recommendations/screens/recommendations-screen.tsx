import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VirtualList } from '@/components/styled/virtual-list';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { EmptyView } from '@/components/ui/states';
import { RecommendationCard } from '@/features/recommendations/components/recommendation-card';
import { USUAL_DRY_FIRE_MIN } from '@/features/recommendations/hooks/use-log-dry-fire';
import { useRecommendationsScreen } from '@/features/recommendations/hooks/use-recommendations-screen';
import { SessionPickerSheet } from '@/features/sessions';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function RecommendationsScreen() {
  const { t } = useTranslation('recommendations');
  const navigation = useAppNavigation();
  const {
    rows,
    hasOpen,
    pickingFor,
    pickFor,
    changeStatus,
    markDoneByDryFire
  } = useRecommendationsScreen();

  if (rows.length === 0) {
    return (
      <Screen>
        <EmptyView
          icon={Lightbulb}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('route.newSession'),
            icon: Plus,
            onPress: () => navigation.navigate('SessionForm')
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen scroll={false}>
      <VirtualList
        data={rows}
        keyExtractor={({ item }) => item.id}
        header={!hasOpen && <Notice tone="success" message={t('allClosed')} />}
        renderItem={({ item: { item, heading } }) => (
          <View className="pt-3">
            {heading !== undefined && (
              <Section title={heading} className="py-3" />
            )}
            <RecommendationCard
              item={item}
              onMarkDone={() => pickFor(item)}
              onStatus={status => changeStatus(item, status)}
            />
          </View>
        )}
      />
      {pickingFor && (
        <SessionPickerSheet
          open
          title={t('pickSession')}
          onClose={() => pickFor(undefined)}
          onPick={sessionId => changeStatus(pickingFor, 'done', sessionId)}
        >
          <Button
            variant="secondary"
            icon={Plus}
            label={t('dryFire', {
              ns: 'sessions',
              minutes: USUAL_DRY_FIRE_MIN
            })}
            onPress={() => markDoneByDryFire(pickingFor)}
          />
        </SessionPickerSheet>
      )}
    </Screen>
  );
}
